import { ERROR_STATUS, errorSchema, type ErrorCode } from '@tokkun/contract';
import type { ZodType } from 'zod';

interface Json<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export const NEEDS_ACCESS_TOKEN = [{ accessToken: [] }];

export function json<Schema extends ZodType>(schema: Schema, description: string): Json<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function jsonRequest<Schema extends ZodType>(
  schema: Schema,
): { body: Json<Schema> & { required: true } } {
  return { body: { ...json(schema, 'At most 64 KB'), required: true } };
}

/** Describes a route's errors, naming those that are particular to it. */
export function failures(...codes: ErrorCode[]): { default: Json<typeof errorSchema> } {
  const named = codes.map((code) => `${ERROR_STATUS[code]} \`${code}\``);
  return { default: json(errorSchema, `An error, such as ${named.join(' or ')}`) };
}
