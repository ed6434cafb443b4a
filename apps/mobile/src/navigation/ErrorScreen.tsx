import { useQueryClient } from '@tanstack/react-query';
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
  const queryClient = useQueryClient();

  /** Cached data that caused the error would cause it again, also after a restart. */
  function retryWithoutCache(): void {
    queryClient.clear();
    void retry();
  }

  return (
    <Screen footer={<Button label={t('common.retry')} onPress={retryWithoutCache} />}>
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
