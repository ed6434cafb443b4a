import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { getFrontPhoto, sendMessage, signInRider, submitLicence } from '../support/accounts';
import { advanceClock } from '../support/clock';
import { signMandate } from '../support/payments';
import { createCompletedTrip } from '../support/rentals';

export const PERSONAL_DATA = {
  email: 'ona@example.com',
  fullName: 'Ona Puigdevall',
  birthDate: '1988-11-05',
  phone: '+34699887766',
  iban: 'DE89370400440532013000',
  maskedIban: 'DE•• •••• 3000',
  licenceNumber: '99999999R',
  message: 'I left my gloves in the top case.',
};

/** Takes a rider through sign-up, a paid trip and a message whose reply still waits in the outbox. */
export async function createRiderWithHistory(server: TestServer) {
  const { email, fullName, birthDate, phone, iban, message } = PERSONAL_DATA;
  const rider = await signInRider(server, email);
  await submitLicence(rider, { fullName, birthDate, phone });
  await rider.post(`/dev/riders/${rider.user.id}/review`).expect(204);
  await signMandate(server, rider, { accountHolder: fullName, iban });
  await advanceClock(server, { minutes: 1 });

  const { trip } = await createCompletedTrip(server, { rider });
  await advanceClock(server, { minutes: 1 });

  await sendMessage(rider, message);
  await rider.post(`/dev/riders/${rider.user.id}/reply`).send({ reply: 'We have them.' }).expect(204);
  return { rider, trip, frontPhoto: await getFrontPhoto(rider) };
}
