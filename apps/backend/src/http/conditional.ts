import type { Context } from 'hono';

/** Compares weakly, as If-None-Match asks: a proxy may add `W/` to a tag. */
export function clientHasVersion(c: Context, version: string): boolean {
  const known = c.req.header('If-None-Match') ?? '';
  return known === '*' || known.includes(`"${version}"`);
}
