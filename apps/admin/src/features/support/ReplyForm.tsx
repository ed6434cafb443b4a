import { replyRequestSchema, type InboxMessage, type ReplyRequest } from '@garbi/shared/admin/support';
import { Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSession } from '../../api/session';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Row } from '../../ui/Row';
import { useSchemaForm } from '../../ui/use-schema-form';
import { ReplyField } from './ReplyField';

const ERROR_MESSAGES = {
  invalid_state:
    'This message has already been answered, so your reply was not sent. Reload the page to read the answer.',
};

export function ReplyForm({ message }: { message: InboxMessage }): ReactNode {
  // The draft survives a visit to the rider's or the trip's page.
  const draftKey = `reply-draft:${useSession().staffMember.id}:${message.id}`;
  const form = useSchemaForm(replyRequestSchema, { reply: sessionStorage.getItem(draftKey) ?? '' });
  const sendReply = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: ReplyRequest) => ({
      method: 'POST',
      url: `/admin/support-messages/${message.id}/reply`,
      data,
    }),
    successMessage: 'Reply sent',
    onSuccess: () => sessionStorage.removeItem(draftKey),
  });

  function saveDraft(): void {
    sessionStorage.setItem(draftKey, form.getValues('reply'));
  }

  return (
    <Form onSubmit={form.handleSubmit((request) => sendReply.mutate(request))}>
      <ReplyField message={message} rows={7} {...form.registerField('reply', { onChange: saveDraft })} />
      <RequestErrorAlert error={sendReply.error} errorMessages={ERROR_MESSAGES} />
      <Row justify="end">
        <Button type="submit" variant="primary" icon={Send} isLoading={sendReply.isPending}>
          Send reply
        </Button>
      </Row>
    </Form>
  );
}
