import type { InboxMessage } from '@garbi/shared/admin/support';
import type { ComponentProps, ReactNode } from 'react';
import { TextAreaField } from '../../ui/TextAreaField';
import { LANGUAGE_NAMES } from '../riders/rider-labels';

interface ReplyFieldProps extends Omit<ComponentProps<typeof TextAreaField>, 'label'> {
  message: InboxMessage;
}

export function ReplyField({ message, ...fieldProps }: ReplyFieldProps): ReactNode {
  return (
    <TextAreaField
      label="Reply"
      hint={`This rider uses the app in ${LANGUAGE_NAMES[message.rider.language]}. They get your reply there and by email.`}
      {...fieldProps}
    />
  );
}
