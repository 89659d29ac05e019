import { accessAt, getGraceEnd, mergeEntitlement } from '../access';

const at = Date.parse;
const checkedAt = '2026-02-20T08:00:00.000Z';
const monthly = { active: true, plan: 'monthly', expiresAt: '2026-03-01T12:00:00.000Z', checkedAt };
const nothing = { active: false, plan: null, expiresAt: null, checkedAt };

test('someone who never subscribed is locked', () => {
  expect(accessAt(null, at(checkedAt))).toBe('locked');
  expect(accessAt(mergeEntitlement(nothing, nothing), at(checkedAt))).toBe('locked');
});

test('an unchecked subscription that ends on the 1st at noon lasts until the 4th at noon', () => {
  expect(accessAt(monthly, at('2026-03-04T12:00:00Z'))).toBe('active');
  expect(accessAt(monthly, at('2026-03-04T12:00:01Z'))).toBe('lapsed');
});

test.each([
  ['2026-03-01T12:00:00Z', null],
  ['2026-03-01T12:00:01Z', at('2026-03-04T12:00:00Z')],
  ['2026-03-04T12:00:01Z', null],
])('the end of the grace period that is running at %s is %s', (now, expectedEnd) => {
  expect(getGraceEnd(monthly, at(now))).toBe(expectedEnd);
});

test('a confirmed lapse has no grace', () => {
  expect(accessAt({ ...monthly, active: false }, at('2026-03-01T12:00:01Z'))).toBe('lapsed');
});

test('a subscription that the store has forgotten stays lapsed, check after check', () => {
  const forgotten = mergeEntitlement(mergeEntitlement(monthly, nothing), nothing);
  expect(accessAt(forgotten, at(checkedAt))).toBe('lapsed');
});
