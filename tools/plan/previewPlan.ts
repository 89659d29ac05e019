import { parseArgs } from 'node:util';

import { exercises } from '@tokkun/content';
import { EQUIPMENT, EXPERIENCES, GOALS } from '@tokkun/contract';
import { describeOmissions } from '@tokkun/mobile/src/features/plan/fitWording';
import {
  DAYS_PER_WEEK,
  FIRST_CHOICE_SEED,
  LIMITS,
  MAX_MINUTES_OPTIONS,
  atVolume,
  estimateDayMinutes,
  generatePlan,
  getPlanDays,
  listOmissions,
  lookupIn,
  type Instant,
} from '@tokkun/rules';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { planTable } from './planTable';

export const USAGE = `Usage: npm run -s plan:preview -- --goal GOAL --experience LEVEL --days N [options]
  --goal        ${GOALS.join(', ')}
  --experience  ${EXPERIENCES.join(', ')}
  --days        ${DAYS_PER_WEEK.join(', ')}
  --equipment   a list such as dumbbell,bench; leave out for bodyweight
  --minutes     ${MAX_MINUTES_OPTIONS.join(', ')}; leave out for no limit
  --avoid       any of ${LIMITS.join(',')}
  --weeks       weeks already trained, which add sets (default 0)
  --seed        a whole number, to see a plan that Regenerate could give
  --json        print JSON instead of a table`;

function oneOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodType<Values[number], string> {
  const choices = `one of: ${values.join(', ')}`;
  return z.enum(values, {
    error: ({ input }) =>
      input === undefined ? `is required. Use ${choices}` : `cannot be "${input}". Use ${choices}`,
  });
}

const wholeNumber = z
  .string()
  .regex(/^\d{1,15}$/, 'must be a whole number')
  .transform(Number);

const commaList = z
  .array(z.string())
  .transform((lists) => uniq(compact(lists.join().split(/[,\s]/))));

const argumentsSchema = z.object({
  goal: oneOf(GOALS),
  experience: oneOf(EXPERIENCES),
  days: oneOf(DAYS_PER_WEEK.map(String)).transform(Number),
  equipment: commaList.pipe(z.array(oneOf(EQUIPMENT))).default([]),
  minutes: oneOf(MAX_MINUTES_OPTIONS.map(String)).transform(Number).optional(),
  avoid: commaList.pipe(z.array(oneOf(LIMITS))).default([]),
  weeks: wholeNumber.default(0),
  seed: wholeNumber.default(FIRST_CHOICE_SEED),
});

/** The text to print. Throws an error that names each bad argument. */
export function previewPlan(args: string[], now: Instant): string {
  const { values } = parseArgs({
    args,
    options: {
      goal: { type: 'string' },
      experience: { type: 'string' },
      days: { type: 'string' },
      equipment: { type: 'string', multiple: true },
      minutes: { type: 'string' },
      avoid: { type: 'string', multiple: true },
      weeks: { type: 'string' },
      seed: { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return USAGE;
  const { data, error } = argumentsSchema.safeParse(values);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `--${String(path[0])} ${message}`).join('\n'),
    );
  }

  const { days, minutes = null, avoid, weeks, seed, ...answers } = data;
  const profile = { ...answers, daysPerWeek: days, maxMinutes: minutes, limits: avoid };
  const plan = atVolume(generatePlan({ profile, exercises, now, seed }), weeks);
  const catalog = { exercises, exercise: lookupIn(exercises) };
  const leftOut = describeOmissions(listOmissions(plan, profile, catalog), profile);
  if (!values.json) {
    const notes = leftOut.map((line) => `Left out: ${line}`).join('\n');
    return compact([planTable(plan, exercises), notes]).join('\n\n');
  }
  const json = {
    id: plan.id,
    createdAt: new Date(plan.createdAt),
    days: getPlanDays(plan).map(({ weekday, name, items }) => ({
      weekday,
      name,
      minutes: estimateDayMinutes({ items }, catalog.exercise),
      items: items.map(({ droppedAtStep, hasFixedSets, note, targetMeters, ...item }) => item),
    })),
    leftOut,
  };
  return JSON.stringify(json, null, 2);
}
