import type { ColorName } from '@garbi/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme/use-colors';
import { useFloatingShadow } from './theme/use-floating-shadow';
import { Touchable } from './Touchable';
import { useDoubleTapGuard } from './use-double-tap-guard';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'floating' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { container?: ColorName; content: ColorName }> = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'primaryText' },
  neutral: { container: 'surface', content: 'text' },
  floating: { container: 'background', content: 'text' },
  text: { content: 'primaryText' },
  destructive: { container: 'errorText', content: 'background' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` fits a row or a header. The `text` variant is always 44 high. */
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Show the reason beside a disabled button. */
  isDisabled?: boolean;
  /** Ignores presses just after it appears. Set it where it takes the place of the button that led here. */
  hasDoubleTapGuard?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'large', icon, isLoading, isDisabled } = props;
  const colors = useColors();
  const floatingShadow = useFloatingShadow();
  const isGuarded = useDoubleTapGuard(props.hasDoubleTapGuard ?? false);
  const { container, content } = VARIANT_COLORS[variant];
  const containerColor = isDisabled && container ? 'border' : container;
  const contentColor = isDisabled ? 'textSecondary' : content;
  const isLarge = size === 'large' && variant !== 'text';

  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isGuarded}
      isBusy={isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight={isLarge ? '$button' : '$touchTarget'}
      paddingHorizontal="$lg"
      paddingVertical="$xs"
      borderRadius="$full"
      backgroundColor={containerColor && `$${containerColor}`}
      boxShadow={variant === 'floating' ? floatingShadow : undefined}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={contentColor} size={isLarge ? 20 : 18} />}
      <Text
        variant={isLarge ? 'button' : 'bodyStrong'}
        color={`$${contentColor}`}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
