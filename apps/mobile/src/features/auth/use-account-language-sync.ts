import { useEffect } from 'react';
import { useUpdateUser } from '../../api/account';
import { useRiderStatus } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOnline } from '../../runtime/use-is-online';

/** Saves the app's language to the account, which emails use. A change made offline is saved on reconnect. */
export function useAccountLanguageSync(): void {
  const { language } = useI18n();
  const accountLanguage = useRiderStatus().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) updateUser({ language });
  }, [isOnline, accountLanguage, language, updateUser]);
}
