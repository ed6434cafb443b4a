import type { LicenceDetail } from '@garbi/shared/admin/licences';
import type { ReactNode } from 'react';
import { formatDay } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { ButtonLink } from '../../ui/ButtonLink';
import { Card } from '../../ui/Card';
import { REJECTION_LABELS } from './licence-labels';

export function DecisionResult({ licence }: { licence: LicenceDetail }): ReactNode {
  const { verification, approval, rejectionReason, nextLicenceId } = licence;

  return (
    <Card title="Decision">
      {verification === 'approved' && approval && (
        <Alert tone="success">
          <strong>Approved.</strong> Licence {approval.licenceNumber}, issued on{' '}
          {formatDay(approval.issueDate)}.
        </Alert>
      )}
      {rejectionReason && (
        <Alert tone="warning">
          <strong>Rejected.</strong> {REJECTION_LABELS[rejectionReason]}.
        </Alert>
      )}
      {nextLicenceId ? (
        <ButtonLink href={`/licences/${nextLicenceId}`} variant="primary">
          Review the next licence
        </ButtonLink>
      ) : (
        <ButtonLink href="/licences">Back to the queue</ButtonLink>
      )}
    </Card>
  );
}
