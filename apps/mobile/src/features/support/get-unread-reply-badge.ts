import type { Translate } from '../../i18n/translate';
import type { StatusBadgeProps } from '../../ui/StatusBadge';

export function getUnreadReplyBadge(
  unreadReplyCount: number | undefined,
  t: Translate,
): StatusBadgeProps | undefined {
  if (!unreadReplyCount) return undefined;
  return { label: t('support.unreadReplies', { count: unreadReplyCount }), tone: 'warning' };
}
