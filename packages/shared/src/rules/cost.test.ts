import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateBillableMinutes, calculateTripCost, calculateVatCents, getTripRates } from './cost';

const PROPERTY_OPTIONS = { seed: 1 };
const START_AT = new Date('2027-01-08T09:00:00Z');
const PRICES = { perMinuteCents: 45, fullInsuranceCentsPerMinute: 10 };

function calculateMinutesAfter(durationMs: number) {
  return calculateBillableMinutes(START_AT, new Date(START_AT.getTime() + durationMs));
}

describe('calculateBillableMinutes', () => {
  it.each([
    { durationMs: -90_000, expectedMinutes: 0 },
    { durationMs: 0, expectedMinutes: 0 },
    { durationMs: 1, expectedMinutes: 1 },
    { durationMs: 720_000, expectedMinutes: 12 },
    { durationMs: 721_000, expectedMinutes: 13 },
  ])('bills $durationMs ms as $expectedMinutes minutes', ({ durationMs, expectedMinutes }) => {
    expect(calculateMinutesAfter(durationMs)).toBe(expectedMinutes);
  });

  it('bills elapsed time across the end of summer time', () => {
    const startAt = new Date('2027-10-31T02:50:00+02:00');
    const endAt = new Date('2027-10-31T02:10:00+01:00');

    expect(calculateBillableMinutes(startAt, endAt)).toBe(20);
  });

  it('rounds any duration up by less than a minute', () => {
    fc.assert(
      fc.property(fc.nat(), (durationMs) => {
        const roundingMs = calculateMinutesAfter(durationMs) * 60_000 - durationMs;

        expect(roundingMs).toBeGreaterThanOrEqual(0);
        expect(roundingMs).toBeLessThan(60_000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateTripCost', () => {
  it('adds nothing for third-party cover', () => {
    const cost = calculateTripCost(12, getTripRates(PRICES, 'third_party'));

    expect(cost).toEqual({ ridingCents: 540, insuranceCents: 0, totalCents: 540 });
  });

  it('adds the insurance rate to each minute of full cover', () => {
    const cost = calculateTripCost(12, getTripRates(PRICES, 'full'));

    expect(cost).toEqual({ ridingCents: 540, insuranceCents: 120, totalCents: 660 });
  });
});

describe('calculateVatCents', () => {
  it('finds 115 cents of VAT in 660 cents', () => {
    expect(calculateVatCents(660)).toBe(115);
  });

  it('is within a cent of 21% of the net amount for any total', () => {
    fc.assert(
      fc.property(fc.nat(), (totalCents) => {
        const vatCents = calculateVatCents(totalCents);

        expect(Math.abs((totalCents - vatCents) * 0.21 - vatCents)).toBeLessThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
