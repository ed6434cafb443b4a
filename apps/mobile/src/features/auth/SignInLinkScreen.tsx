import { SIGN_IN_LINK_MINUTES } from '@garbi/shared';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { navigateBack } from '../../navigation/navigate';
import { useIsSignedIn } from '../../runtime/use-is-signed-in';
import { Button } from '../../ui/Button';
import { IconPanel } from '../../ui/IconPanel';
import { LoadingPlaceholder } from '../../ui/LoadingPlaceholder';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useLinkVerification } from './use-link-verification';

const STATUS_ICONS = {
  verifying: KeyRound,
  unreachable: WifiOff,
  expired: TimerOff,
  used: Link2Off,
  invalid: Link2Off,
};

function SignInLinkStatus({ token }: { token: string }): ReactNode {
  const { t } = useI18n();
  const isSignedIn = useIsSignedIn();
  const { status, retryVerification } = useLinkVerification(token);
  const isRefused = status === 'expired' || status === 'used' || status === 'invalid';
  // Android replays the link that launched the app, so a signed-in rider is not shown its refusal.
  const isFinished = status === 'verified' || (isRefused && isSignedIn);
  const visibleStatus = isFinished ? 'verifying' : status;

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  const footer = (
    <>
      {status === 'unreachable' && <Button label={t('common.retry')} onPress={retryVerification} />}
      {status === 'unreachable' && isSignedIn && (
        <Button variant="text" label={t('auth.link.staySignedIn')} onPress={navigateBack} />
      )}
      {isRefused && !isSignedIn && (
        <Button label={t('auth.link.requestNewLink')} onPress={() => router.dismissTo('/welcome')} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <IconPanel
        icon={STATUS_ICONS[visibleStatus]}
        tone={visibleStatus === 'verifying' ? 'primary' : 'warning'}
      />
      <ScreenTitle
        title={t(`auth.link.${visibleStatus}.title`)}
        accent={t(`auth.link.${visibleStatus}.accent`)}
        description={t(`auth.link.${visibleStatus}.message`, { minutes: SIGN_IN_LINK_MINUTES })}
      />
      {visibleStatus === 'verifying' && <LoadingPlaceholder blockHeights={[6]} />}
    </Screen>
  );
}

export function SignInLinkScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A second link reuses the open screen, and needs a verification of its own.
  return <SignInLinkStatus key={token} token={token} />;
}
