import { createPrivateKey } from 'node:crypto';

import { slugSchema, textSchema } from '@tokkun/contract';
import { z } from 'zod';

import { secureUrlSchema } from './fields';

function isP256Key(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const common = { id: slugSchema, name: textSchema, issuer: secureUrlSchema, clientId: textSchema };

const providerSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...common, kind: z.enum(['standard', 'google']), clientSecret: textSchema }),
  z.strictObject({
    ...common,
    kind: z.literal('apple'),
    teamId: textSchema,
    keyId: textSchema,
    privateKey: z.string().refine(isP256Key, "must be the text of Apple's .p8 key file"),
  }),
]);
export type ProviderSettings = z.infer<typeof providerSchema>;

export const providerListSchema = z
  .array(providerSchema)
  .refine(
    (list) => new Set(list.map(({ id }) => id)).size === list.length,
    'must not repeat an id',
  );
