import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useDeleteAccount } from '../../api/account';
import { hasErrorCode } from '../../api/errors';
import { useRiderStatus, type RiderStatus } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { getRentalRoute } from '../../navigation/resume-route';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { GroupedList } from '../../ui/GroupedList';
import { IconPanel } from '../../ui/IconPanel';
import { InlineAlert } from '../../ui/InlineAlert';
import { ListItem } from '../../ui/ListItem';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { ExportDataItem } from './ExportDataItem';

interface DeletionBlocker {
  name: 'trip' | 'failedPayment' | 'pendingPayment';
  /** The screen on which the rider can resolve it. */
  route: string;
}

function findDeletionBlocker(
  riderStatus: RiderStatus | undefined,
  error: Error | null,
): DeletionBlocker | null {
  if (riderStatus?.trip || hasErrorCode(error, 'trip_active')) {
    return { name: 'trip', route: (riderStatus && getRentalRoute(riderStatus)) ?? '/' };
  }
  if (!hasErrorCode(error, 'payment_unpaid')) return null;
  if (riderStatus?.mandateStatus === 'failed') return { name: 'failedPayment', route: '/payment' };
  return { name: 'pendingPayment', route: '/history' };
}

function DeletionConsequences(): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  return (
    <>
      {!isCompact && <IconPanel icon={UserRoundX} tone="error" height={184} />}
      <ScreenTitle
        tone="error"
        title={t('profile.deletion.title')}
        accent={t('profile.deletion.accent')}
        description={t('profile.deletion.message')}
      />
      <GroupedList>
        <ListItem
          icon={Trash}
          title={t('profile.deletion.erased.title')}
          subtitle={t('profile.deletion.erased.subtitle')}
        />
        <ListItem
          icon={Archive}
          title={t('profile.deletion.retained.title')}
          subtitle={t('profile.deletion.retained.subtitle')}
        />
        <ExportDataItem />
      </GroupedList>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useI18n();
  const { data: riderStatus } = useRiderStatus();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const blocker = findDeletionBlocker(riderStatus, deletion.error);

  function closeSheet(): void {
    setIsConfirming(false);
  }

  const footer = blocker ? (
    <>
      <InlineAlert tone="warning" message={t(`profile.deletion.blockers.${blocker.name}.message`)} />
      <Button
        label={t(`profile.deletion.blockers.${blocker.name}.action`)}
        onPress={() => router.dismissTo(blocker.route)}
      />
    </>
  ) : (
    <>
      <RequestErrorAlert error={deletion.error} />
      <Button
        variant="destructive"
        label={t('profile.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <DeletionConsequences />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmButton={{
          variant: 'destructive',
          label: t('profile.deletion.confirm'),
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSettled: closeSheet }),
        }}
        cancelLabel={t('profile.deletion.cancel')}
        onCancel={closeSheet}
      />
    </Screen>
  );
}
