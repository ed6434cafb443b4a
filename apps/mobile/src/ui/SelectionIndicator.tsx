import { View } from '@tamagui/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface SelectionIndicatorProps {
  isSelected: boolean;
  shape?: 'circle' | 'square';
}

export function SelectionIndicator({ isSelected, shape = 'circle' }: SelectionIndicatorProps): ReactNode {
  return (
    <View
      width={28}
      height={28}
      alignItems="center"
      justifyContent="center"
      borderRadius={shape === 'circle' ? '$full' : 8}
      borderWidth={1.5}
      borderColor={isSelected ? '$primary' : '$outline'}
      backgroundColor={isSelected ? '$primary' : 'transparent'}
    >
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
    </View>
  );
}
