import { SmtpMailer } from '@garbi/api/adapters/smtp-mailer';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { SmtpInbox } from './smtp-inbox';

const EMAIL = { to: 'laia@example.com', subject: 'Receipt', text: 'Paid', html: '<p>Paid</p>' };

async function resetConnectionDuringDelivery(smtpUrl: string) {
  const { hostname, port } = new URL(smtpUrl);
  const socket = connect(Number(port), hostname);
  await once(socket, 'data');
  for (const command of ['HELO localhost', 'MAIL FROM:<hola@garbi.example>']) {
    socket.write(`${command}\r\n`);
    await once(socket, 'data');
  }
  socket.resetAndDestroy();
}

it('receives an email after a client was killed during a delivery', async () => {
  const inbox = new SmtpInbox();
  onTestFinished(() => inbox.close());
  const smtpUrl = await inbox.listen();
  await resetConnectionDuringDelivery(smtpUrl);

  await new SmtpMailer(smtpUrl, 'hola@garbi.example').sendEmail(EMAIL);

  expect(inbox.listEmails()).toMatchObject([{ subject: 'Receipt' }]);
});
