import { MINIMUM_AGE } from '@garbi/shared';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Footnote } from '../../ui/Footnote';
import { Screen } from '../../ui/Screen';
import { TextLink } from '../../ui/TextLink';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { EmailForm } from './EmailForm';
import { LinkSentScreen } from './LinkSentScreen';
import { WelcomeIntroduction } from './WelcomeIntroduction';

function Requirements(): ReactNode {
  const { t } = useI18n();
  return (
    <View alignItems="center" gap="$xs">
      <Footnote>{t('auth.welcome.requirements', { minimumAge: MINIMUM_AGE })}</Footnote>
      <TextLink label={t('profile.terms')} onPress={() => router.navigate('/terms')} />
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const isCompact = useIsCompact();
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);

  function handleLinkSent(recipient: string): void {
    setEmail(recipient);
    setIsLinkSent(true);
  }

  if (isLinkSent) return <LinkSentScreen email={email} onChangeAddress={() => setIsLinkSent(false)} />;

  const footer = (
    <>
      <EmailForm initialEmail={email} onLinkSent={handleLinkSent} />
      {!isCompact && <Requirements />}
    </>
  );

  return (
    <Screen footer={footer}>
      <WelcomeIntroduction />
      {isCompact && <Requirements />}
    </Screen>
  );
}
