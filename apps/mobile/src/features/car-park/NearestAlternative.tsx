import type { CarPark } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { CarParkListItem } from './CarParkListItem';
import { findPickupCarPark } from './find-pickup-car-park';

interface NearestAlternativeProps {
  /** The car park that is closed or has no motorbike. */
  carPark: CarPark;
  now: Date;
  onSelect: (carPark: CarPark) => void;
}

export function NearestAlternative({ carPark, now, onSelect }: NearestAlternativeProps): ReactNode {
  const { t } = useI18n();
  const otherCarParks = useCarParks().data?.filter(({ id }) => id !== carPark.id) ?? [];
  const alternative = findPickupCarPark(otherCarParks, carPark, now);
  if (!alternative) return null;

  return (
    <View gap="$sm" paddingTop="$xs">
      <SectionLabel>{t('carPark.nearestAlternative')}</SectionLabel>
      <Card>
        <CarParkListItem carPark={alternative} origin={carPark} now={now} onSelect={onSelect} />
      </Card>
    </View>
  );
}
