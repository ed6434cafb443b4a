import type { Mandate } from '@garbi/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isAwaitingActivation } from '../../api/mandate';
import { useI18n } from '../../i18n/use-i18n';
import { navigateBack } from '../../navigation/navigate';
import { useIsOnline } from '../../runtime/use-is-online';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';

interface MandateActionsProps {
  mandate: Mandate;
  isStarting: boolean;
  onStart: () => void;
}

export function MandateActions({ mandate, isStarting, onStart }: MandateActionsProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  if (isAwaitingActivation(mandate))
    return <Button variant="tonal" label={t('common.close')} onPress={navigateBack} />;

  const isActive = mandate.status === 'active';
  return (
    <>
      {isActive && <Button label={t('common.done')} onPress={navigateBack} />}
      {!isOnline && <Footnote>{t('payment.offline')}</Footnote>}
      <Button
        variant={isActive ? 'text' : 'primary'}
        label={t(isActive ? 'payment.changeAccount' : 'payment.setUp')}
        isLoading={isStarting}
        isDisabled={!isOnline}
        onPress={onStart}
      />
      {mandate.status === 'failed' && (
        <Button
          variant="text"
          label={t('common.contactSupport')}
          onPress={() => router.navigate('/support/new')}
        />
      )}
    </>
  );
}
