import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { HeaderPanel } from '../../ui/HeaderPanel';
import { Icon } from '../../ui/Icon';
import { useIsCompact } from '../../ui/theme/use-is-compact';

/** A low header panel for a step with fields. A compact screen gives its space to the fields. */
export function StepPanel({ icon }: { icon: LucideIcon }): ReactNode {
  if (useIsCompact()) return null;
  return (
    <HeaderPanel circleSize={112}>
      <View
        alignSelf="flex-start"
        margin={20}
        padding="$lg"
        borderRadius="$full"
        backgroundColor="$background"
      >
        <Icon icon={icon} color="primaryText" size={28} strokeWidth={1.75} />
      </View>
    </HeaderPanel>
  );
}
