import { describeReasonCode } from '@garbi/shared/admin/reason-codes';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../ui/Badge';
import { CaptionedText } from '../../ui/CaptionedText';

/** A badge above the bank's reason, if it gave one. */
export function ResultBadge({
  reasonCode,
  ...badgeProps
}: BadgeProps & { reasonCode: string | null }): ReactNode {
  return (
    <CaptionedText caption={reasonCode && describeReasonCode(reasonCode)}>
      <Badge {...badgeProps} />
    </CaptionedText>
  );
}
