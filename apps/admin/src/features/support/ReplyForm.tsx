import { replyRequestSchema, type InboxMessage } from '@garbi/shared/admin/support';
import { Send } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSession } from '../../api/session';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Row } from '../../ui/Row';
import { useSchemaForm } from '../../ui/use-schema-form';
import { ReplyField } from './ReplyField';
import { REPLY_ERROR_MESSAGES, useSendReply } from './use-send-reply';

export function ReplyForm({ message }: { message: InboxMessage }): ReactNode {
  // The draft survives a visit to the rider's or the trip's page.
  const draftKey = `reply-draft:${useSession().staffMember.id}:${message.id}`;
  const form = useSchemaForm(replyRequestSchema, { reply: sessionStorage.getItem(draftKey) ?? '' });
  const sendReply = useSendReply(() => sessionStorage.removeItem(draftKey));

  function saveDraft(): void {
    sessionStorage.setItem(draftKey, form.getValues('reply'));
  }

  return (
    <Form onSubmit={form.handleSubmit(({ reply }) => sendReply.mutate({ messageId: message.id, reply }))}>
      <ReplyField message={message} rows={7} {...form.registerField('reply', { onChange: saveDraft })} />
      <RequestErrorAlert error={sendReply.error} errorMessages={REPLY_ERROR_MESSAGES} />
      <Row justify="end">
        <Button type="submit" variant="primary" icon={Send} isLoading={sendReply.isPending}>
          Send reply
        </Button>
      </Row>
    </Form>
  );
}
