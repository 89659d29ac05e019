import { parseArgs } from 'node:util';

import { exercises } from '@tokkun/content';
import { EQUIPMENT, EXPERIENCES, GOALS } from '@tokkun/contract';
import {
  DAYS_PER_WEEK,
  FIRST_CHOICE_SEED,
  UNRESTRICTED,
  atVolume,
  generatePlan,
  getPlanDays,
  type Instant,
} from '@tokkun/rules';
import compact from 'lodash/compact';
import { z } from 'zod';

import { planTable } from './planTable';

export const USAGE = `Usage: npm run -s plan:preview -- --goal GOAL --experience LEVEL --days N [options]
  --goal        ${GOALS.join(', ')}
  --experience  ${EXPERIENCES.join(', ')}
  --days        ${DAYS_PER_WEEK.join(', ')}
  --equipment   a list such as dumbbell,bench; leave out for bodyweight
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

const argumentsSchema = z.object({
  goal: oneOf(GOALS),
  experience: oneOf(EXPERIENCES),
  days: oneOf(DAYS_PER_WEEK.map(String)).transform(Number),
  equipment: z
    .array(z.string())
    .transform((lists) => compact(lists.join().split(/[,\s]/)))
    .pipe(z.array(oneOf(EQUIPMENT)))
    .default([]),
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

  const { days, weeks, seed, ...answers } = data;
  const profile = { ...answers, ...UNRESTRICTED, daysPerWeek: days };
  const plan = atVolume(generatePlan({ profile, exercises, now, seed }), weeks);
  if (!values.json) return planTable(plan, exercises);
  const json = {
    id: plan.id,
    createdAt: new Date(plan.createdAt),
    days: getPlanDays(plan).map(({ weekday, name, items }) => ({ weekday, name, items })),
  };
  return JSON.stringify(json, null, 2);
}
