import { SIGN_IN_LINK_MINUTES } from '@garbi/shared';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useBackHandler } from '../../navigation/use-back-handler';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { IconPanel } from '../../ui/IconPanel';
import { InlineAlert } from '../../ui/InlineAlert';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useAnnouncement } from '../../ui/use-announcement';
import { ResendLinkButton } from './ResendLinkButton';

interface LinkSentScreenProps {
  email: string;
  onChangeAddress: () => void;
}

export function LinkSentScreen({ email, onChangeAddress }: LinkSentScreenProps): ReactNode {
  const { t } = useI18n();
  const message = t('auth.linkSent.message', { minutes: SIGN_IN_LINK_MINUTES });
  useAnnouncement(message);
  useBackHandler(true, onChangeAddress);

  const footer = (
    <>
      <ResendLinkButton email={email} />
      <Button variant="text" label={t('auth.linkSent.changeAddress')} onPress={onChangeAddress} />
    </>
  );

  return (
    <Screen footer={footer}>
      <IconPanel icon={MailCheck} />
      <ScreenTitle
        title={t('auth.linkSent.title')}
        accent={t('auth.linkSent.accent')}
        description={message}
      />
      <Card>
        <DetailRow icon={Mail} label={t('auth.linkSent.recipient')} value={email} />
      </Card>
      <InlineAlert message={t('auth.linkSent.spamHint')} />
    </Screen>
  );
}
