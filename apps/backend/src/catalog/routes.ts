import { CATALOG_REVISION_HEADER, exerciseListSchema, themeListSchema } from '@tokkun/contract';

import { failures, json } from '../http/describe';
import { ApiError } from '../http/errors';
import type { Api } from '../http/shell';
import type { CatalogCache } from './cache';
import { DOCUMENT_NAMES, sendDocument } from './documents';

const SCHEMAS = { exercises: exerciseListSchema, themes: themeListSchema };

export function addCatalogRoutes(api: Api, catalog: Pick<CatalogCache, 'get'>): void {
  for (const name of DOCUMENT_NAMES) {
    const path = `/catalog/${name}`;
    // Described apart from the handler, which sends ready-made bytes and not typed JSON.
    api.openAPIRegistry.registerPath({
      method: 'get',
      path,
      summary: `The published ${name}`,
      responses: {
        200: json(
          SCHEMAS[name],
          `The whole list, with ETag and ${CATALOG_REVISION_HEADER} headers`,
        ),
        304: { description: 'The version in If-None-Match is still current' },
        ...failures('unavailable'),
      },
    });
    api.get(path, async (c) => {
      const document = await catalog.get(name);
      if (!document) throw new ApiError('unavailable', { message: 'No catalog is published yet.' });
      return sendDocument(c, document);
    });
  }
}
