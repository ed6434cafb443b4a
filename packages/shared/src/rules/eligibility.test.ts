import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { findEligibilityRefusal, getFirstEligibleDate, isLicenceExpired, isUnderAge } from './eligibility';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('the minimum age', () => {
  it.each(['UTC', 'Europe/Madrid', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'is reached at midnight in Barcelona when the process runs in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      expect(isUnderAge('2002-01-08', new Date('2027-01-07T22:59:59Z'))).toBe(true);
      expect(isUnderAge('2002-01-08', new Date('2027-01-07T23:00:00Z'))).toBe(false);
    },
  );

  it('is reached on 28 February by a rider born on 29 February', () => {
    expect(isUnderAge('2004-02-29', new Date('2029-02-28T09:00:00Z'))).toBe(false);
  });

  it('is reached on the 25th birthday for any other birth date', () => {
    const birthDates = fc
      .date({ min: new Date('1920-01-01'), max: new Date('2020-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10))
      .filter((birthDate) => !birthDate.endsWith('02-29'));

    fc.assert(
      fc.property(birthDates, (birthDate) => {
        const [year, month, day] = birthDate.split('-');

        expect(getFirstEligibleDate(birthDate)).toBe(`${Number(year) + 25}-${month}-${day}`);
      }),
      { seed: 1 },
    );
  });
});

describe('a licence', () => {
  it('expires when its expiry date ends in Barcelona', () => {
    expect(isLicenceExpired('2027-01-08', new Date('2027-01-08T22:59:59Z'))).toBe(false);
    expect(isLicenceExpired('2027-01-08', new Date('2027-01-08T23:00:00Z'))).toBe(true);
  });
});

describe('findEligibilityRefusal', () => {
  // Each row corrects one more value than the row above it.
  it.each([
    ['under_age', '2003-01-01', 'rejected', '2026-01-01', 'B', 'failed'],
    ['licence_not_approved', '1991-04-23', 'rejected', '2026-01-01', 'B', 'failed'],
    ['licence_expired', '1991-04-23', 'approved', '2026-01-01', 'B', 'failed'],
    ['licence_category_not_accepted', '1991-04-23', 'approved', '2036-01-01', 'B', 'failed'],
    ['mandate_not_active', '1991-04-23', 'approved', '2036-01-01', 'A', 'failed'],
    [null, '1991-04-23', 'approved', '2036-01-01', 'A', 'active'],
  ] as const)(
    'returns %s when every earlier check passes',
    (expectedRefusal, birthDate, verification, expiry, category, mandateStatus) => {
      const refusal = findEligibilityRefusal({
        user: { birthDate, verification, mandateStatus },
        licence: { category, expiry },
        acceptedLicenceCategories: ['A'],
        now: new Date('2027-01-08T09:00:00Z'),
      });

      expect(refusal).toBe(expectedRefusal);
    },
  );
});
