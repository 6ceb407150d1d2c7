import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ageEntitlement,
  deviceAccess,
  hasPremium,
  holdEntitlement,
  HOUR_MS,
  nameProblem,
  sortSubjects,
} from '..';

describe('premium access', () => {
  const verified = Date.parse('2027-03-01T00:00:00Z');
  const entitlement = (hours, willRenew = false) => ({
    isPremium: true,
    willRenew,
    expiresAt: new Date(verified + hours * HOUR_MS).toISOString(),
    lastVerifiedAt: new Date(verified).toISOString(),
  });

  it('ends at the very moment of expiry', () => {
    expect(hasPremium(entitlement(1), verified + HOUR_MS - 1)).toBe(true);
    expect(hasPremium(entitlement(1), verified + HOUR_MS)).toBe(false);
  });

  it('is trusted offline for 72 hours, whatever time the device shows', () => {
    const property = fc.property(fc.integer({ min: 0, max: 4e12 }), (clock) => {
      const held = holdEntitlement(entitlement(1000), clock);
      expect(deviceAccess(held, clock + 72 * HOUR_MS - 1)).toBe('premium');
      expect(deviceAccess(held, clock + 72 * HOUR_MS)).toBe('unverified');
    });
    fc.assert(property, { seed: 2027 });
  });

  it('asks a renewing subscriber to connect at expiry, and a cancelled one to buy', () => {
    expect(deviceAccess(holdEntitlement(entitlement(5, true), 0), 5 * HOUR_MS)).toBe('unverified');
    expect(deviceAccess(holdEntitlement(entitlement(5), 0), 5 * HOUR_MS)).toBe('free');
  });

  it('never comes back by turning the clock', () => {
    const property = fc.property(
      fc.nat(100),
      fc.array(fc.integer({ min: -100, max: 100 })),
      (paidHours, readings) => {
        let held = holdEntitlement(entitlement(paidHours), 0);
        let lost = false;
        for (const hour of readings) {
          held = ageEntitlement(held, hour * HOUR_MS);
          const premium = deviceAccess(held, hour * HOUR_MS) === 'premium';
          expect(lost && premium).toBe(false);
          lost ||= !premium;
        }
      },
    );
    fc.assert(property, { seed: 2027 });
  });
});

it.each([
  [' ', 'empty'],
  ['\u200b', 'empty'],
  ['a'.repeat(31), 'tooLong'],
  ['a\0b', 'unprintable'],
  [` ${'e\u0301'.repeat(30)} `, null],
  ['😀'.repeat(30), null],
  ['N’Golo', null],
  ['<b>Léa</b>', null],
])('judges the name %j', (name, problem) => expect(nameProblem(name)).toBe(problem));

it('puts specialities first and hides no subject', () => {
  const subjects = [
    { id: 'svt', speciality: true },
    { id: 'histoire', speciality: false },
    { id: 'nsi', speciality: true },
  ];
  expect(sortSubjects(subjects, ['nsi']).map(({ id }) => id)).toEqual(['nsi', 'histoire', 'svt']);
  expect(sortSubjects(subjects, [])).toEqual(subjects);
});
