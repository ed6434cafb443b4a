'use client';

import { LICENCE_SIDES } from '@garbi/shared';
import { licenceDetailSchema } from '@garbi/shared/admin/licences';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { formatDateTime } from '../../formatting';
import { useIdParam } from '../../shell/use-id-param';
import { Badge } from '../../ui/Badge';
import { ButtonLink } from '../../ui/ButtonLink';
import { DetailLayout } from '../../ui/DetailLayout';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { getRiderName, VERIFICATION_BADGES } from '../riders/rider-labels';
import { DecisionForm } from './DecisionForm';
import { DecisionResult } from './DecisionResult';
import { DeclaredDetailsCard } from './DeclaredDetailsCard';
import { LicencePhoto } from './LicencePhoto';

const PARENT = { href: '/licences', label: 'Licences' };
const ERROR_MESSAGES = { not_found: 'The rider has replaced this submission or deleted their account.' };

export function LicencePage(): ReactNode {
  const licenceId = useIdParam();
  const query = useApiQuery(licenceDetailSchema, `/admin/licences/${licenceId}`);
  const licence = query.data;
  if (!licence)
    return <PageFallback title="Licence" parent={PARENT} query={query} errorMessages={ERROR_MESSAGES} />;

  const isPending = licence.verification === 'pending_review';
  return (
    <Page
      title={getRiderName(licence.rider)}
      parent={PARENT}
      description={`Submitted on ${formatDateTime(licence.submittedAt)}. Each view of a photo is recorded in the audit log.`}
      badge={<Badge {...VERIFICATION_BADGES[licence.verification]} />}
      actions={<ButtonLink href={`/riders/${licence.rider.id}`}>Open rider</ButtonLink>}
    >
      <DetailLayout
        aside={
          <>
            <DeclaredDetailsCard licence={licence} />
            {isPending ? <DecisionForm licence={licence} /> : <DecisionResult licence={licence} />}
          </>
        }
      >
        {LICENCE_SIDES.map((side) => (
          <LicencePhoto key={side} licenceId={licence.id} side={side} />
        ))}
      </DetailLayout>
    </Page>
  );
}
