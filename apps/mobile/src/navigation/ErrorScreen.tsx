import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/Button';
import { IconPanel } from '../ui/IconPanel';
import { Screen } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useI18n();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={() => void retry()} />}>
      <IconPanel icon={Wrench} tone="error" />
      <ScreenTitle
        tone="error"
        title={t('common.crash.title')}
        accent={t('common.crash.accent')}
        description={t('common.crash.message')}
      />
    </Screen>
  );
}
