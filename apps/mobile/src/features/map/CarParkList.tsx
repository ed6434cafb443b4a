import { sortByDistance, spacing, type CarPark, type Position } from '@garbi/shared';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { CardRow } from '../../ui/CardRow';
import { QueryFallback } from '../../ui/QueryFallback';
import { StatusMessage } from '../../ui/StatusMessage';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { CarParkListItem } from '../car-park/CarParkListItem';
import { BARCELONA_CENTER } from './fit-camera';

const PLACEHOLDER_HEIGHTS = [56, 56, 56, 56, 56];

export interface CarParkListProps {
  riderPosition: Position | null;
  /** The height of the controls that float over the end of the list. */
  bottomInset: number;
  onSelectCarPark: (carPark: CarPark) => void;
}

export function CarParkList({ riderPosition, bottomInset, onSelectCarPark }: CarParkListProps): ReactNode {
  const { t } = useI18n();
  const now = useCurrentMinute();
  const query = useCarParks();
  const refreshProps = usePullToRefresh(query);
  const carParks = useMemo(
    () => sortByDistance(query.data ?? [], riderPosition ?? BARCELONA_CENTER),
    [query.data, riderPosition],
  );

  function renderCarPark({ item, index }: ListRenderItemInfo<CarPark>): ReactElement {
    return (
      <CardRow isFirst={index === 0} isLast={index === carParks.length - 1}>
        <CarParkListItem carPark={item} origin={riderPosition} now={now} onSelect={onSelectCarPark} />
      </CardRow>
    );
  }

  return (
    <BottomSheetFlatList<CarPark>
      testID="car-park-list"
      data={carParks}
      renderItem={renderCarPark}
      {...refreshProps}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomInset + spacing.lg,
      }}
      ListEmptyComponent={
        query.data ? (
          <StatusMessage
            icon={SquareParking}
            title={t('map.list.emptyTitle')}
            message={t('map.list.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} placeholderHeights={PLACEHOLDER_HEIGHTS} />
        )
      }
    />
  );
}
