import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { HeaderPanel } from '../../ui/HeaderPanel';
import { InlineAlert } from '../../ui/InlineAlert';
import { LoadingPlaceholder } from '../../ui/LoadingPlaceholder';
import { OfflineAlert } from '../../ui/OfflineAlert';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { useIsNarrow } from '../../ui/theme/use-is-narrow';
import { getInitials } from './get-initials';

function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View
      aria-hidden
      width={56}
      height={56}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor="$inverseSurface"
    >
      <Text variant="heading" color="$inverseText" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** A failure stays inside the header, because language, help and sign-out also work without the account. */
export function ProfileHeader(): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const { data: account, isPaused, isError, refetch } = useAccount();

  if (!account && isPaused) return <OfflineAlert message={t('history.offline')} />;
  if (!account && isError) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return <InlineAlert tone="warning" message={t('profile.detailsUnavailable')} action={retryAction} />;
  }
  if (!account) return <LoadingPlaceholder blockHeights={[88]} />;

  const { fullName, email } = account.user;
  return (
    <HeaderPanel circleSize={88}>
      <Row gap="$md" padding="$lg">
        {!isNarrow && <Avatar name={fullName ?? email} />}
        <View flex={1}>
          <Text variant={isCompact ? 'button' : 'heading'} paddingRight={isCompact ? 20 : 44}>
            {fullName ?? t('profile.unnamedRider')}
          </Text>
          <Text variant="caption" color="$textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
      </Row>
    </HeaderPanel>
  );
}
