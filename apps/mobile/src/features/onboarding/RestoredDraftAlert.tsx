import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { InlineAlert } from '../../ui/InlineAlert';

export function RestoredDraftAlert({ onDelete }: { onDelete: () => void }): ReactNode {
  const { t } = useI18n();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <InlineAlert
        tone="primary"
        message={t('onboarding.draftRestored')}
        action={{ label: t('onboarding.startOver.action'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('onboarding.startOver.title')}
        message={t('onboarding.startOver.message')}
        confirmButton={{
          variant: 'destructive',
          label: t('onboarding.startOver.confirm'),
          onPress: onDelete,
        }}
        cancelLabel={t('onboarding.startOver.cancel')}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
