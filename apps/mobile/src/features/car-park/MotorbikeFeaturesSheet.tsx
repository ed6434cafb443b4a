import { MAX_RANGE_KM } from '@garbi/shared';
import { View } from '@tamagui/core';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HardHat from 'lucide-react-native/icons/hard-hat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SmartphoneCharging from 'lucide-react-native/icons/smartphone-charging';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { HeaderPanel } from '../../ui/HeaderPanel';
import { IconCircle } from '../../ui/IconCircle';
import { MotorbikeThumbnail } from '../../ui/illustrations/MotorbikeThumbnail';
import { InlineAlert } from '../../ui/InlineAlert';
import { ModalSheet } from '../../ui/ModalSheet';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';

const FEATURES = [
  { name: 'engine', icon: Zap },
  { name: 'modes', icon: SlidersHorizontal },
  { name: 'range', icon: BatteryFull },
  { name: 'speed', icon: Gauge },
  { name: 'helmets', icon: HardHat },
  { name: 'grips', icon: Flame },
  { name: 'phoneHolder', icon: SmartphoneCharging },
  { name: 'reverse', icon: Undo2 },
] as const;

export function MotorbikeFeaturesSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  return (
    <ModalSheet isOpen={isOpen} title={t('carPark.features.title')} onClose={onClose}>
      <HeaderPanel circleSize={110}>
        <View alignItems="center" padding="$lg">
          <MotorbikeThumbnail width={isCompact ? 120 : 210} />
        </View>
      </HeaderPanel>
      <Row flexWrap="wrap" rowGap="$md" paddingVertical="$xs">
        {FEATURES.map(({ name, icon }) => (
          <Row key={name} width={isCompact ? '100%' : '50%'} gap="$sm" paddingRight="$sm">
            <IconCircle icon={icon} tone="primary" />
            <Text variant="captionStrong" flex={1}>
              {t(`carPark.features.${name}`, { rangeKm: MAX_RANGE_KM })}
            </Text>
          </Row>
        ))}
      </Row>
      <InlineAlert title={t('carPark.features.included')} message={t('carPark.features.plugIn')} />
    </ModalSheet>
  );
}
