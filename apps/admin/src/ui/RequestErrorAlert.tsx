import type { ReactNode } from 'react';
import { describeError, type ErrorMessages } from '../api/errors';
import { Alert } from './Alert';

interface RequestErrorAlertProps {
  error: Error | null;
  errorMessages?: ErrorMessages;
}

export function RequestErrorAlert({ error, errorMessages }: RequestErrorAlertProps): ReactNode {
  return error && <Alert tone="error">{describeError(error, errorMessages)}</Alert>;
}
