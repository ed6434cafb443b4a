import { router } from 'expo-router';
import SignpostBig from 'lucide-react-native/icons/signpost-big';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { useIsSignedIn } from '../runtime/use-is-signed-in';
import { Button } from '../ui/Button';
import { IconPanel } from '../ui/IconPanel';
import { Screen } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';

export function NotFoundScreen(): ReactNode {
  const { t } = useI18n();
  const startRoute = useIsSignedIn() ? '/' : '/welcome';
  return (
    <Screen
      footer={<Button label={t('common.notFound.action')} onPress={() => router.dismissTo(startRoute)} />}
    >
      <IconPanel icon={SignpostBig} />
      <ScreenTitle
        title={t('common.notFound.title')}
        accent={t('common.notFound.accent')}
        description={t('common.notFound.message')}
      />
    </Screen>
  );
}
