import { INSET, VIEW, dumbbells, rep, standing } from '../language';
import { calculateFingerprint } from '../media/fingerprint';

const raise = { base: standing(), to: { arms: { out: 90 } } };
const fingerprint = (changes = {}, muscles = ['shoulders'], athlete = 'man') =>
  calculateFingerprint({
    athlete,
    exercise: { muscles },
    demo: { view: VIEW.front, motion: rep(raise), ...changes },
  });

test('the same movement, written another way, keeps its fingerprint', () => {
  const to = [standing(), { leftArm: { out: 90 } }, { rightArm: { out: 90 } }];
  expect(fingerprint({ motion: rep({ from: standing(), to }) })).toBe(fingerprint());
});

test('anything that shows in the clip changes the fingerprint', () => {
  const prints = [
    fingerprint(),
    fingerprint({}, ['traps']),
    fingerprint({}, ['shoulders'], 'woman'),
    fingerprint({ workingSide: 'left' }),
    fingerprint({ workingSide: 'right' }),
    fingerprint({ inset: INSET.chest }),
    fingerprint({ view: VIEW.side }),
    fingerprint({ props: [dumbbells()] }),
    fingerprint({ motion: rep({ ...raise, pause: 1 }) }),
    fingerprint({ motion: rep({ ...raise, to: { arms: { out: 89 } } }) }),
  ];
  expect(new Set(prints).size).toBe(prints.length);
});
