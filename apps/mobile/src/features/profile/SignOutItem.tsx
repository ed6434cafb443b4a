import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useRiderStatus, type RiderStatus } from '../../api/me';
import type { TranslationKey } from '../../i18n/translate';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ListItem } from '../../ui/ListItem';
import { endSession } from '../auth/session';

function getMessageKey(riderStatus: RiderStatus | undefined): TranslationKey {
  if (riderStatus?.trip) return 'profile.signOut.tripWarning';
  return riderStatus?.reservation ? 'profile.signOut.reservationWarning' : 'profile.signOut.message';
}

export function SignOutItem(): ReactNode {
  const { t } = useI18n();
  const runtime = useRuntime();
  const { data: riderStatus } = useRiderStatus();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    setIsConfirming(false);
    void endSession(runtime);
  }

  return (
    <>
      <ListItem icon={LogOut} title={t('profile.signOut.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('profile.signOut.title')}
        message={t(getMessageKey(riderStatus))}
        confirmButton={{
          label: t('profile.signOut.confirm'),
          variant: riderStatus?.trip ? 'destructive' : 'primary',
          onPress: signOut,
        }}
        cancelLabel={t('profile.signOut.cancel')}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
