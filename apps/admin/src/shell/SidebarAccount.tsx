import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiClient } from '../api/api-client';
import { describeError } from '../api/errors';
import { redirectToSignIn, useSession } from '../api/session';
import { emptyResponseSchema } from '../api/use-api-mutation';
import { Avatar } from '../ui/Avatar';
import { useShowToast } from '../ui/toast-context';
import styles from './Sidebar.module.css';

export function SidebarAccount(): ReactNode {
  const { staffMember } = useSession();
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const signOut = useMutation({
    mutationFn: () => apiClient.sendRequest(emptyResponseSchema, { method: 'DELETE', url: '/admin/session' }),
    onSuccess: () => {
      // Removes the reply drafts.
      sessionStorage.clear();
      redirectToSignIn();
    },
    onError: (error) => showToast(describeError(error)),
  });

  return (
    <div className={styles.account}>
      <Avatar name={staffMember.fullName} />
      <p className={styles.identity}>
        <strong>{staffMember.fullName}</strong>
        <span>{staffMember.role}</span>
      </p>
      <button
        type="button"
        className={styles.signOut}
        aria-label="Sign out"
        title="Sign out"
        onClick={() => signOut.mutate()}
      >
        <LogOut size={17} />
      </button>
    </div>
  );
}
