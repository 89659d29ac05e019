import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

// Metro writes source paths relative to the workspace root, with a leading slash.
const DEV_SOURCE_PATTERN = /^\/(dev|test|bench|tools)\/|^\/(apps|packages)\/.*\/__tests__\//;

/** Returns the paths in a Metro source map that must not be part of a release bundle. */
export function findDevSources(sourceMap: unknown): string[] {
  return sourceMapSchema.parse(sourceMap).sources.filter((path) => DEV_SOURCE_PATTERN.test(path));
}
