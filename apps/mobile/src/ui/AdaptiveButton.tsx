import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useIsCompact } from './theme/use-is-compact';

interface AdaptiveButtonProps {
  variant: 'neutral' | 'tonal' | 'floating';
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A small button that shows only its icon on a compact screen. */
export function AdaptiveButton(props: AdaptiveButtonProps): ReactNode {
  return useIsCompact() ? <IconButton {...props} /> : <Button size="small" {...props} />;
}
