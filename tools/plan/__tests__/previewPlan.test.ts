import { previewPlan } from '../previewPlan';

const BEGINNER = '--goal muscle --experience beginner --days 3';
const preview = (args: string) => previewPlan(args.split(' '), Date.UTC(2026, 2, 2));

test('prints a plan as JSON', () => {
  const plan = JSON.parse(preview(`${BEGINNER} --equipment dumbbell,bench --json`));
  expect(plan).toMatchObject({
    id: expect.any(String),
    createdAt: '2026-03-02T00:00:00.000Z',
    days: [{ weekday: 0 }, { weekday: 2 }, { weekday: 4 }],
  });
  expect(plan.days[0].items).toContainEqual(
    expect.objectContaining({
      exerciseId: 'dumbbell-bench-press',
      sets: 3,
      targetReps: 8,
      targetSeconds: null,
    }),
  );
});

test('prints a bodyweight table by default, at the volume asked for', () => {
  expect(preview(BEGINNER)).toMatch(/^Monday: Full body A \(\d+ min, \d+ XP\)/);
  expect(preview(BEGINNER)).toMatch(/Bodyweight squat +3 × 8–12/);
  expect(preview(`${BEGINNER} --weeks 8`)).toMatch(/Bodyweight squat +5 × 8–12/);
});

test.each([
  ['--experience beginner --days 3', '--goal is required. Use one of: strength, muscle'],
  [`${BEGINNER} --goal bulk`, '--goal cannot be "bulk"'],
  [`${BEGINNER} --days 7`, '--days cannot be "7". Use one of: 2, 3, 4, 5, 6'],
  [`${BEGINNER} --equipment bench,sled`, '--equipment cannot be "sled"'],
  [`${BEGINNER} --minutes 5`, '--minutes cannot be "5". Use one of: 15, 20, 30, 45, 60'],
  [`${BEGINNER} --avoid knees,neck`, '--avoid cannot be "neck"'],
  [`${BEGINNER} --weeks 1.5`, '--weeks must be a whole number'],
  [`${BEGINNER} --colour red`, "Unknown option '--colour'"],
])('refuses %s', (args, message) => {
  expect(() => preview(args)).toThrow(message);
});

test('gives each day’s minutes, within --minutes at five sets', () => {
  const { days } = JSON.parse(preview(`${BEGINNER} --minutes 20 --weeks 8 --json`));
  expect(days.map(({ minutes }) => minutes >= 15 && minutes <= 20)).toEqual([true, true, true]);
});

test('says what --avoid left out', () => {
  const table = preview(`${BEGINNER} --equipment dumbbell --avoid knees,jumping`);
  expect(table).not.toContain('lunge');
  expect(table).toMatch(/Left out: Lunges \(easy on knees\)$/);
});
