'use client';

import { useSearchParams } from 'next/navigation';
import type { ReactNode } from 'react';
import type { ErrorMessages } from '../../api/errors';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/Button';
import { ButtonLink } from '../../ui/ButtonLink';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Stack } from '../../ui/Stack';
import { AuthPage } from './AuthPage';
import { useIsHydrated } from './use-is-hydrated';

const ERROR_MESSAGES: ErrorMessages = {
  link_expired: 'This link has expired. Request a new one.',
  link_used: 'This link has already been used. Request a new one.',
  link_invalid: 'This link is not valid. Request a new one.',
  validation_failed: 'This link is incomplete. Open it from the email again.',
};

/** Consumes the token only on a button press, because mail scanners load links and run their scripts. */
export function VerifyLinkPage(): ReactNode {
  const isHydrated = useIsHydrated();
  const token = useSearchParams().get('token');
  const verifyLink = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: () => ({ method: 'POST', url: '/admin/auth/verify', data: { token } }),
    onSuccess: () => window.location.replace('/'),
  });
  const isLoading = verifyLink.isPending || verifyLink.isSuccess;

  return (
    <AuthPage title="Welcome back" description="Confirm that you want to sign in on this device.">
      <Stack>
        <RequestErrorAlert error={verifyLink.error} errorMessages={ERROR_MESSAGES} />
        {verifyLink.isError && (
          <ButtonLink href="/sign-in" variant="primary">
            Request a new link
          </ButtonLink>
        )}
        <Button
          variant={verifyLink.isError ? 'secondary' : 'primary'}
          disabled={!isHydrated}
          isLoading={isLoading}
          onClick={() => verifyLink.mutate()}
        >
          {verifyLink.isError ? 'Try again' : 'Sign in'}
        </Button>
      </Stack>
    </AuthPage>
  );
}
