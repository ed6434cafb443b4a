import { sizes } from '@garbi/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { useFloatingShadow } from './theme/use-floating-shadow';
import { Touchable } from './Touchable';

const CONTAINER_COLORS = {
  neutral: '$surface',
  tonal: '$primaryContainer',
  floating: '$background',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTAINER_COLORS;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.touchTarget,
}: IconButtonProps): ReactNode {
  const floatingShadow = useFloatingShadow();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor={CONTAINER_COLORS[variant]}
      boxShadow={variant === 'floating' ? floatingShadow : undefined}
    >
      <Icon
        icon={icon}
        color={variant === 'tonal' ? 'primaryText' : 'text'}
        size={variant === 'tonal' ? 18 : 22}
      />
    </Touchable>
  );
}
