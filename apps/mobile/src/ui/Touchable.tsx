import { useStyle, type ViewStyle } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

export interface TouchableProps extends ViewStyle {
  /** What a screen reader announces in place of `children`. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'tab';
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For the roles `radio` and `checkbox`. */
  isChecked?: boolean;
  /** For the role `tab`. */
  isSelected?: boolean;
  isExpanded?: boolean;
  hitSlop?: number;
  children: ReactNode;
}

/** The base of every control: the platform's press handling, a pressed state, and Tamagui style props. */
export function Touchable(props: TouchableProps): ReactNode {
  const { label, onPress, role = 'button', hitSlop, children, ...stateAndStyleProps } = props;
  const { isDisabled, isBusy, isChecked, isSelected, isExpanded, ...styleProps } = stateAndStyleProps;
  const style: object = useStyle(styleProps, { resolveValues: 'value' });

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled || isBusy}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      {children}
    </Pressable>
  );
}
