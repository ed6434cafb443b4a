import type { RequiredSetting } from '@garbi/shared/admin/settings';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useIsAdmin } from '../../api/session';
import { Alert } from '../../ui/Alert';
import { SETTING_LABELS } from '../settings/setting-labels';

export function EmptySettingsAlert({ emptySettings }: { emptySettings: RequiredSetting[] }): ReactNode {
  const isAdmin = useIsAdmin();
  if (emptySettings.length === 0) return null;

  const names = emptySettings.map((setting) => SETTING_LABELS[setting]).join(', ');
  return (
    <Alert tone="warning">
      <strong>Riders’ terms, receipts and help screens are incomplete.</strong> These settings are empty:{' '}
      {names}.{' '}
      {isAdmin ? <Link href="/settings">Complete the settings</Link> : 'Ask an admin to complete them.'}
    </Alert>
  );
}
