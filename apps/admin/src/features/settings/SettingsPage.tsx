'use client';

import { operatorSettingsSchema } from '@garbi/shared/admin/settings';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { SettingsForm } from './SettingsForm';

export function SettingsPage(): ReactNode {
  // Not cached: a form that started from old values would save them again.
  const query = useApiQuery(operatorSettingsSchema, '/admin/settings', { gcTime: 0 });
  if (!query.data) return <PageFallback title="Settings" query={query} />;

  return (
    <Page title="Settings" description="What riders pay, who can ride, and who operates the service">
      <SettingsForm settings={query.data} />
    </Page>
  );
}
