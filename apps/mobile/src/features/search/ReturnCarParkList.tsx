import { isCarParkOpen, type CarPark, type Place } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/join-details';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { SectionLabel } from '../../ui/SectionLabel';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { formatOpeningStatus } from '../car-park/format-opening-status';
import { formatWalkingTime } from '../car-park/format-walking-time';

interface ReturnCarParkListProps {
  carParks: readonly CarPark[];
  destination: Place;
  now: Date;
}

export function ReturnCarParkList({ carParks, destination, now }: ReturnCarParkListProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const isCompact = useIsCompact();

  function renderCarPark(carPark: CarPark): ReactNode {
    const { id, name, openingHours, freeChargerCount } = carPark;
    const details = joinDetails(
      formatWalkingTime(i18n, carPark, destination),
      formatOpeningStatus(t, openingHours, now),
    );
    const chargersText = t('carPark.freeChargerCount', { count: freeChargerCount });
    if (isCompact) return <ListItem key={id} title={name} subtitle={joinDetails(chargersText, details)} />;

    const tone = freeChargerCount > 0 && isCarParkOpen(carPark, now) ? 'primary' : 'neutral';
    return <ListItem key={id} title={name} subtitle={details} badge={{ label: chargersText, tone }} />;
  }

  return (
    <View gap="$sm" paddingTop="$xs">
      <SectionLabel>{t('search.destination.returnNearby')}</SectionLabel>
      <GroupedList>{carParks.map(renderCarPark)}</GroupedList>
    </View>
  );
}
