import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { CATALOG_REVISION_HEADER, type Exercise } from '@tokkun/contract';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

import { catalogDocuments } from '../db/schema';
import { clientHasVersion } from '../http/conditional';
import { sha256 } from '../secrets';

/** One list of the catalog, ready to send in each encoding. */
export type CatalogDocument = typeof catalogDocuments.$inferSelect;
export type DocumentName = CatalogDocument['name'];

export interface Catalog {
  revision: number;
  exercises: readonly Pick<Exercise, 'id' | 'logging'>[];
  themes: readonly object[];
}

export const DOCUMENT_NAMES = catalogDocuments.name.enumValues;

const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

export const serializeList = (list: readonly object[]): Buffer<ArrayBuffer> =>
  Buffer.from(JSON.stringify(list));

export async function encodeDocument(
  name: DocumentName,
  catalog: Catalog,
): Promise<CatalogDocument> {
  const identity = serializeList(catalog[name]);
  const [gzip, br] = await Promise.all([
    promisify(zlib.gzip)(identity, { level: zlib.constants.Z_BEST_COMPRESSION }),
    promisify(zlib.brotliCompress)(identity, BROTLI),
  ]);
  const { revision } = catalog;
  const version = `${revision}-${sha256(identity).slice(0, 32)}`;
  return { name, version, revision, identity, gzip, br };
}

type Encoding = 'br' | 'gzip' | 'identity';

function smallestAcceptedEncoding(c: Context): Encoding {
  return accepts(c, {
    header: 'Accept-Encoding',
    supports: ['br', 'gzip'],
    default: 'identity',
    match: (accepted, options) =>
      options.supports.find((name) => accepted.some(({ type, q }) => type === name && q > 0)) ??
      options.default,
  }) as Encoding;
}

export function sendDocument(c: Context, document: CatalogDocument): Response {
  // The tag is weak because the three encodings share it.
  c.header('ETag', `W/"${document.version}"`);
  c.header(CATALOG_REVISION_HEADER, String(document.revision));
  c.header('Cache-Control', 'public, no-cache');
  c.header('Vary', 'Accept-Encoding', { append: true });
  if (clientHasVersion(c, document.version)) return c.body(null, 304);

  const encoding = smallestAcceptedEncoding(c);
  if (encoding !== 'identity') c.header('Content-Encoding', encoding);
  return c.body(document[encoding], 200, { 'Content-Type': 'application/json; charset=utf-8' });
}
