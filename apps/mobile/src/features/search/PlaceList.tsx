import type { Place, PlaceCategory } from '@garbi/shared';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { formatPlaceSubtitle, getPlaceKey } from './place-labels';

const CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  car_park: SquareParking,
  neighbourhood: MapPinned,
  town: Building,
  station: TrainFront,
  airport: Plane,
  landmark: Landmark,
  park: Trees,
  hospital: Hospital,
  university: GraduationCap,
  beach: TreePalm,
  street: Signpost,
};

interface PlaceListProps {
  places: readonly Place[];
  onSelect: (place: Place) => void;
}

export function PlaceList({ places, onSelect }: PlaceListProps): ReactNode {
  const { t } = useI18n();
  return (
    <GroupedList>
      {places.map((place) => (
        <ListItem
          key={getPlaceKey(place)}
          icon={CATEGORY_ICONS[place.category]}
          iconTone={place.category === 'car_park' ? 'primary' : 'neutral'}
          title={place.name}
          subtitle={formatPlaceSubtitle(t, place)}
          onPress={() => onSelect(place)}
        />
      ))}
    </GroupedList>
  );
}
