'use client';

import { useRouter, useSearchParams } from 'next/navigation';
import { useEffect, useRef, type ReactNode } from 'react';
import { ApiError, describeError, type ErrorMessages } from '../../api/errors';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/Button';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Stack } from '../../ui/Stack';
import { AuthPage } from './AuthPage';
import { useIsHydrated } from './use-is-hydrated';

/** The refusals that a retry cannot change. */
const LINK_ERROR_MESSAGES: ErrorMessages = {
  link_expired: 'This link has expired.',
  link_used: 'This link has already been used.',
  link_invalid: 'This link is not valid.',
  validation_failed: 'This link is incomplete.',
};

/** Consumes the token only on a button press, because mail scanners load links and run their scripts. */
export function VerifyLinkPage(): ReactNode {
  const router = useRouter();
  const isHydrated = useIsHydrated();
  const buttonRef = useRef<HTMLButtonElement>(null);
  const token = useSearchParams().get('token');
  const verifyLink = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: () => ({ method: 'POST', url: '/admin/auth/verify', data: { token } }),
    onSuccess: () => window.location.replace('/'),
  });
  const { error } = verifyLink;

  // `autoFocus` has no effect on a button that starts disabled.
  useEffect(() => {
    if (isHydrated) buttonRef.current?.focus();
  }, [isHydrated]);

  if (error instanceof ApiError && error.body.code in LINK_ERROR_MESSAGES) {
    return (
      <AuthPage title="You need a new link" description={describeError(error, LINK_ERROR_MESSAGES)}>
        <Button autoFocus variant="primary" onClick={() => router.replace('/sign-in')}>
          Request a new link
        </Button>
      </AuthPage>
    );
  }

  return (
    <AuthPage title="Welcome back" description="Confirm that you want to sign in on this device.">
      <Stack>
        <RequestErrorAlert error={error} />
        <Button
          ref={buttonRef}
          variant="primary"
          disabled={!isHydrated}
          isLoading={verifyLink.isPending || verifyLink.isSuccess}
          onClick={() => verifyLink.mutate()}
        >
          Sign in
        </Button>
      </Stack>
    </AuthPage>
  );
}
