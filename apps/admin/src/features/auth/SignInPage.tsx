'use client';

import { SIGN_IN_LINK_MINUTES } from '@garbi/shared';
import { staffLinkRequestSchema, type StaffLinkRequest } from '@garbi/shared/admin/session';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AuthPage } from './AuthPage';
import { useIsHydrated } from './use-is-hydrated';

export function SignInPage(): ReactNode {
  const isHydrated = useIsHydrated();
  const form = useSchemaForm(staffLinkRequestSchema, {});
  const sendLink = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: StaffLinkRequest) => ({ method: 'POST', url: '/admin/auth/link', data }),
  });

  if (sendLink.isSuccess) {
    const description = (
      <>
        If <strong>{sendLink.variables.email}</strong> belongs to a staff member, a sign-in link is on its
        way. It works once, for {SIGN_IN_LINK_MINUTES} minutes.
      </>
    );
    return (
      <AuthPage title="Check your email" description={description}>
        <Button autoFocus onClick={sendLink.reset}>
          Request another link
        </Button>
      </AuthPage>
    );
  }

  return (
    <AuthPage title="Sign in" description="We’ll email you a link. There is no password.">
      <Form onSubmit={form.handleSubmit((request) => sendLink.mutate(request))}>
        <TextField
          label="Work email"
          type="email"
          autoComplete="email"
          autoFocus
          {...form.registerField('email')}
        />
        <RequestErrorAlert error={sendLink.error} />
        <Button type="submit" variant="primary" disabled={!isHydrated} isLoading={sendLink.isPending}>
          Send me a sign-in link
        </Button>
      </Form>
    </AuthPage>
  );
}
