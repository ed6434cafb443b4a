import { getFirstEligibleDate, isLicenceExpired, isUnderAge } from '@garbi/shared';
import type { LicenceDetail } from '@garbi/shared/admin/licences';
import type { ReactNode } from 'react';
import { useSession } from '../../api/session';
import { formatDay } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';

export function DeclaredDetailsCard({ licence }: { licence: LicenceDetail }): ReactNode {
  const { rider, birthDate, category, expiry, isCategoryAccepted } = licence;
  const now = new Date(useSession().serverTime);

  return (
    <Card title="Declared details" description="Numbered as on an EU licence">
      <DetailList
        details={{
          'Name (1, 2)': rider.fullName,
          'Date of birth (3)': birthDate && formatDay(birthDate),
          'Expires (4b)': formatDay(expiry),
          'Category (9)': category,
        }}
      />
      {isLicenceExpired(expiry, now) && <Alert tone="warning">This licence has expired.</Alert>}
      {birthDate && isUnderAge(birthDate, now) && (
        <Alert tone="info">
          This rider is too young to reserve until {formatDay(getFirstEligibleDate(birthDate))}, even once
          approved.
        </Alert>
      )}
      {!isCategoryAccepted && (
        <Alert tone="info">
          Category {category} is not accepted at present, so this rider cannot reserve even once approved.
        </Alert>
      )}
    </Card>
  );
}
