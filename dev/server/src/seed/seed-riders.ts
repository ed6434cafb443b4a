import { addCalendarYears, getServiceDate, MINIMUM_AGE } from '@garbi/shared';
import type { DevServer } from '../create-dev-server';
import { RiderFactory, riderOptionsSchema, type RiderOptions } from '../riders/rider-factory';
import { TEST_RIDERS } from './test-logins';

const REGULAR_RIDERS: Partial<RiderOptions>[] = [
  { email: 'jordi.vila@example.com', fullName: 'Jordi Vila', language: 'ca', licenceCategory: 'A' },
  { email: 'carmen.ruiz@example.com', fullName: 'Carmen Ruiz', language: 'es', licenceCategory: 'B' },
  { email: 'tom.becker@example.com', fullName: 'Tom Becker', language: 'en', licenceCategory: 'A1' },
  { email: 'ines.munoz@example.com', fullName: 'Inés Muñoz', language: 'es' },
];

const OTHER_APPLICANTS: Partial<RiderOptions>[] = [
  { email: 'wei.chen@example.com', fullName: 'Wei Chen', birthDate: '1988-09-02', licenceCategory: 'B' },
  { email: 'julia.bosch@example.com', fullName: 'Júlia Bosch', birthDate: '1996-12-17', language: 'ca' },
];

export interface SampleRiderIds {
  approved: string;
  declined: string;
  regulars: string[];
}

export async function seedRiders({ app, clock }: DevServer): Promise<SampleRiderIds> {
  async function createRider(options: Partial<RiderOptions>): Promise<string> {
    const { user } = await app.get(RiderFactory).createRider(riderOptionsSchema.parse(options));
    return user.id;
  }

  const underAgeBirthDate = addCalendarYears(getServiceDate(clock.getNow()), 1 - MINIMUM_AGE);
  await Promise.all([
    createRider(TEST_RIDERS.new),
    createRider(TEST_RIDERS.pending),
    createRider(TEST_RIDERS.rejected),
    createRider({ ...TEST_RIDERS.underAge, birthDate: underAgeBirthDate }),
    ...OTHER_APPLICANTS.map((applicant) => createRider({ ...applicant, verification: 'pending_review' })),
  ]);

  return {
    approved: await createRider(TEST_RIDERS.approved),
    declined: await createRider(TEST_RIDERS.declined),
    regulars: await Promise.all(REGULAR_RIDERS.map(createRider)),
  };
}
