import { SIGN_IN_LINK_MINUTES } from '@garbi/shared';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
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
  const navigation = useNavigation();
  const { outcome, failure, retryVerification } = useLinkVerification(token);
  const status = failure ?? 'verifying';
  const tone = failure ? 'warning' : 'primary';

  useEffect(() => {
    if (outcome === 'session_kept') navigateBack();
    if (outcome === 'session_started') router.replace('/');
    // The reset discards the previous rider's screens, with any data that they hold.
    if (outcome === 'session_replaced')
      navigation.dispatch(CommonActions.reset({ routes: [{ name: '(rider)' }] }));
  }, [outcome, navigation]);

  const footer = (
    <>
      {status === 'unreachable' && <Button label={t('common.retry')} onPress={retryVerification} />}
      {status === 'unreachable' && isSignedIn && (
        <Button variant="text" label={t('auth.link.staySignedIn')} onPress={navigateBack} />
      )}
      {failure && failure !== 'unreachable' && (
        <Button label={t('auth.link.requestNewLink')} onPress={() => router.dismissTo('/welcome')} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <IconPanel icon={STATUS_ICONS[status]} tone={tone} height={300} />
      <ScreenTitle
        tone={tone}
        title={t(`auth.link.${status}.title`)}
        accent={t(`auth.link.${status}.accent`)}
        isAnnounced
        hasLineBreak={status !== 'verifying'}
        description={t(`auth.link.${status}.message`, { minutes: SIGN_IN_LINK_MINUTES })}
      />
      {status === 'verifying' && <LoadingPlaceholder blockHeights={[6]} />}
    </Screen>
  );
}

export function SignInLinkScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A second link reuses the open screen, and needs a verification of its own.
  return <SignInLinkStatus key={token} token={token} />;
}
