import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { Chip } from '../../ui/Chip';
import { Logo } from '../../ui/illustrations/Logo';
import { Cityscape } from '../../ui/illustrations/parts/Cityscape';
import { ScenePanel } from '../../ui/illustrations/ScenePanel';
import { InlineAlert } from '../../ui/InlineAlert';
import { LanguageSwitch } from '../../ui/LanguageSwitch';
import { Row } from '../../ui/Row';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';

const SIGN_OUT_NOTICES = {
  requested: null,
  session_expired: { tone: 'warning', messageKey: 'auth.welcome.sessionEnded' },
  account_deleted: { tone: 'primary', messageKey: 'auth.welcome.accountDeleted' },
} as const;

export function WelcomeIntroduction(): ReactNode {
  const { t } = useI18n();
  const signOutReason = useStore(useRuntime().session.state, (state) => state.signOutReason);
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  return (
    <>
      {notice && <InlineAlert tone={notice.tone} message={t(notice.messageKey)} />}
      <ScenePanel height={notice ? 220 : 280}>
        <Cityscape />
      </ScenePanel>
      <Row gap="$sm">
        <Logo size={32} />
        <Text variant="titleCompact" flex={1}>
          Garbí
        </Text>
        <LanguageSwitch />
      </Row>
      <ScreenTitle title={t('auth.welcome.title')} accent={t('auth.welcome.accent')} hasLineBreak />
      <Row gap="$sm" flexWrap="wrap">
        <Chip icon={Gauge} label={t('auth.welcome.topSpeed')} />
        <Chip icon={UsersRound} label={t('auth.welcome.helmets')} />
        <Chip icon={ShieldCheck} label={t('auth.welcome.insured')} />
      </Row>
    </>
  );
}
