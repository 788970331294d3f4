import { hasRoom, isPremium, readOnlyIds } from './caps';
import { instantOf } from './records';

test.each([
  ['meals', 4, false, true],
  ['meals', 5, false, false],
  ['meals', 500, true, true],
  ['slots', 2, false, true],
  ['slots', 3, false, false],
  ['slots', 12, true, true],
])(
  'hasRoom(%s, count %d, premium %s) is %s',
  (cap, count, premium, expected) => {
    expect(hasRoom(cap, count, premium)).toBe(expected);
  },
);

describe('readOnlyIds', () => {
  const slots = [5, 1, 4, 2, 3].map(time => ({
    id: `slot-${time}`,
    createdAt: instantOf(time),
  }));

  test('returns the newest records above the free cap', () => {
    expect(readOnlyIds('slots', slots, false)).toEqual(
      new Set(['slot-4', 'slot-5']),
    );
  });

  test('is empty for a premium account', () => {
    expect(readOnlyIds('slots', slots, true).size).toBe(0);
  });
});

test('isPremium ends at premiumExpiresAt', () => {
  const user = { premium: true, premiumExpiresAt: instantOf(1_000) };
  expect([isPremium(user, 999), isPremium(user, 1_000)]).toEqual([true, false]);
});
