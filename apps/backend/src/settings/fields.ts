import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopback(url: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

export const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
  .refine(
    (url) => url.startsWith('https:') || isLoopback(url),
    'must use https, except on localhost',
  );

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address');

export function wholeNumber(least: number, most: number): z.ZodType<number> {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

export function commaSeparated(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));
}

export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message would quote the text, which holds secrets.
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
});

export type Environment = Record<string, string | undefined>;

/** Throws one error that names every faulty setting and quotes no value. Empty means unset. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) =>
      `  ${path.join('.')}: ${String(path[0]) in given ? message : 'must be set'}`,
  );
  throw new Error(['Check these settings:', ...faults].join('\n'));
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
