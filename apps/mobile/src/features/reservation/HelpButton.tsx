import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { AdaptiveButton } from '../../ui/AdaptiveButton';

interface HelpButtonProps {
  route: string;
  variant?: 'neutral' | 'floating';
}

export function HelpButton({ route, variant = 'neutral' }: HelpButtonProps): ReactNode {
  const { t } = useI18n();

  return (
    <AdaptiveButton
      variant={variant}
      icon={LifeBuoy}
      label={t('common.help')}
      onPress={() => router.navigate(route)}
    />
  );
}
