import type { RiderDetail } from '@garbi/shared/admin/riders';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { formatDay } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { Grid } from '../../ui/Grid';
import { PhoneLink } from './PhoneLink';
import { LANGUAGE_NAMES, MANDATE_BADGES, REFUSAL_DESCRIPTIONS, VERIFICATION_BADGES } from './rider-labels';

export function RiderProfile({ rider }: { rider: RiderDetail }): ReactNode {
  const { email, phone, birthDate, language, licence, verification, mandateStatus, refusal } = rider;

  return (
    <>
      {refusal && (
        <Alert tone="warning">
          <strong>This rider cannot reserve.</strong> {REFUSAL_DESCRIPTIONS[refusal]}
        </Alert>
      )}
      <Grid minColumnWidth={320}>
        <Card title="Personal details">
          <DetailList
            details={{
              Email: email,
              Phone: phone && <PhoneLink phone={phone} />,
              'Date of birth': birthDate && formatDay(birthDate),
              Language: LANGUAGE_NAMES[language],
            }}
          />
        </Card>
        <Card title="Licence and payment">
          <DetailList
            details={{
              Verification: <Badge {...VERIFICATION_BADGES[verification]} />,
              Licence: licence && <Link href={`/licences/${licence.id}`}>Category {licence.category}</Link>,
              Expires: licence && formatDay(licence.expiry),
              'Direct debit': <Badge {...MANDATE_BADGES[mandateStatus]} />,
            }}
          />
        </Card>
      </Grid>
    </>
  );
}
