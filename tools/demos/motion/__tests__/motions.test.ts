import { RUN, WALK, alternate, gait, handsOnHips, locate, rep, standing } from '../../language';

const bodies = (motion) => motion(false).frames.map((moment) => moment());
const heights = (motion, landmark) => bodies(motion).map((body) => locate(body, landmark).y);
const raise = rep({
  base: [standing(), { arms: { elbow: 5 } }],
  to: { leftArm: { forward: 170 } },
});

test('a straight arm stays straight on its way', () => {
  expect(new Set(bodies(raise).map((body) => body.arms.left.bend))).toEqual(new Set([5]));
});

test('a rep comes back through the frames that it went out by', () => {
  const { frames } = raise(false);
  expect(new Set(frames).size).toBeLessThan(frames.length / 2);
});

test('alternating does on the right what was done on the left', () => {
  expect(Math.max(...heights(alternate(raise), 'rightHand'))).toBeCloseTo(
    Math.max(...heights(raise, 'leftHand')),
  );
});

test('a hand leaves its pin for a free pose without a leap', () => {
  const path = bodies(
    rep({ base: standing(), from: { arms: handsOnHips }, to: { arms: { out: 90 } } }),
  ).map((body) => locate(body, 'leftHand'));
  expect(
    Math.max(...path.map((point, frame) => point.distanceTo(path.at(frame - 1)))),
  ).toBeLessThan(0.06);
});

test('a stepping foot arcs, and the other stays planted', () => {
  const step = rep({
    base: [standing(), { legs: { step: 0.08 } }],
    to: { leftLeg: { at: [0.4, 0, 0.13] } },
  });
  expect(Math.max(...heights(step, 'leftFoot'))).toBeCloseTo(0.08, 2);
  expect(Math.max(...heights(step, 'rightFoot'))).toBeCloseTo(0, 3);
});

test('a walk always has a foot down, and a run leaves the ground', () => {
  expect(Math.max(...heights(gait(WALK), 'soles'))).toBeCloseTo(0, 3);
  expect(Math.max(...heights(gait(RUN), 'soles'))).toBeGreaterThan(0.05);
});

test('toes bend on raised ground as they do on the floor', () => {
  const toeBends = (ground) =>
    bodies(gait(RUN, { ground })).map(({ legs: { left } }) =>
      left.toes.rotation.angleTo(left.end.rotation),
    );
  expect(Math.max(...toeBends(0))).toBeGreaterThan(0.5);
  expect(toeBends(0.2)).toEqual(toeBends(0).map((bend) => expect.closeTo(bend)));
});
