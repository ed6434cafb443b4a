import type { RentedVehicle } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { BatteryIndicator } from '../../ui/BatteryIndicator';
import { MotorbikeThumbnail } from '../../ui/illustrations/MotorbikeThumbnail';
import { LicencePlate } from '../../ui/LicencePlate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';

const LAYOUTS = {
  compact: { thumbnailWidth: 72, paddingVertical: '$sm', borderRadius: '$card' },
  medium: { thumbnailWidth: 116, paddingVertical: 10, borderRadius: '$card' },
  large: { thumbnailWidth: 152, paddingVertical: '$xl', borderRadius: '$panel' },
} as const;

interface VehicleCardProps {
  vehicle: RentedVehicle;
  caption?: string;
  size?: 'medium' | 'large';
}

export function VehicleCard({ vehicle, caption, size = 'medium' }: VehicleCardProps): ReactNode {
  const { t } = useI18n();
  const { thumbnailWidth, ...cardStyle } = LAYOUTS[useIsCompact() ? 'compact' : size];

  return (
    <Row gap="$md" paddingHorizontal="$md" backgroundColor="$primaryContainer" {...cardStyle}>
      <MotorbikeThumbnail width={thumbnailWidth} />
      <View flex={1} gap="$xs">
        {caption ? (
          <Text variant="caption" color="$textSecondary">
            {caption}
          </Text>
        ) : null}
        <LicencePlate plate={vehicle.plate} size="large" />
        <BatteryIndicator
          batteryPct={vehicle.batteryPct}
          rangeText={t('carPark.range', { rangeKm: vehicle.rangeKm })}
        />
      </View>
    </Row>
  );
}
