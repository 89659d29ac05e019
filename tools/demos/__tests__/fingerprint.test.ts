import { VIEW, dumbbells, rep, standing } from '../language';
import { fingerprintOf } from '../media/fingerprint';

const raise = { base: standing(), to: { arms: { out: 90 } } };
const fingerprint = (changes = {}, muscles = ['shoulders']) =>
  fingerprintOf({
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
    fingerprint({ view: VIEW.side }),
    fingerprint({ props: [dumbbells()] }),
    fingerprint({ motion: rep({ ...raise, pause: 1 }) }),
    fingerprint({ motion: rep({ ...raise, to: { arms: { out: 89 } } }) }),
  ];
  expect(new Set(prints).size).toBe(prints.length);
});
