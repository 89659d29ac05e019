import path from 'node:path';

import { exercises, themes } from '@tokkun/content';
import { BUNDLED_REVISION } from '@tokkun/content/bundled';
import memoize from 'lodash/memoize';

import { encodeDocument, type DocumentName } from '../../apps/backend/src/catalog/documents';
import { addCatalogRoutes } from '../../apps/backend/src/catalog/routes';
import { createShell, type Api } from '../../apps/backend/src/http/shell';
import { noSuchVideo, sendClip } from '../../apps/backend/src/media/clips';
import { videoLink } from '../../apps/backend/src/media/endpoints';
import { config } from '../../apps/backend/src/operations/endpoints';
import { createLogger } from '../../apps/backend/src/operations/logger';
import { addInformationPages } from '../../apps/backend/src/pages/informationRoutes';
import { describeSite } from '../../apps/backend/src/pages/site';
import { isLoopback } from '../../apps/backend/src/settings/fields';
import { openSite, type RunningServer, type SiteOptions } from '../server/site';
import { addStandInAccountRoutes } from './accountRoutes';

interface StandInApiOptions extends SiteOptions {
  /** Pages that may call the API, besides those on localhost. */
  appOrigins?: string[];
}

const SAMPLE_CLIP = path.join(__dirname, 'sample.mp4');

function addBundledCatalog(api: Api, url: string): void {
  // Newer than the bundle, so that edits to content/ reach accounts that have installed it.
  const catalog = { exercises, themes, revision: BUNDLED_REVISION + 1 };
  const get = memoize((name: DocumentName) => encodeDocument(name, catalog));
  addCatalogRoutes(api, { get });

  api.openapi(videoLink, (c) => {
    const { videoId } = c.req.valid('param');
    if (!exercises.some((exercise) => exercise.videoId === videoId)) throw noSuchVideo();
    return c.json({ url: `${url}/media/sample.mp4` }, 200);
  });
  api.get('/media/sample.mp4', (c) => sendClip(c, SAMPLE_CLIP, 0));
}

/** The catalog, the public pages and a sign-in with no authentication, all without a database. */
export async function startStandInApi(options: StandInApiOptions): Promise<RunningServer> {
  const { appOrigins = [] } = options;
  const { url, serve, stop } = await openSite(options);

  const api = createShell(
    createLogger('warn'),
    (origin) => appOrigins.includes(origin) || (URL.canParse(origin) && isLoopback(origin)),
  );
  addStandInAccountRoutes(api);
  addBundledCatalog(api, url);
  const siteSettings = { PUBLIC_URL: url, MAIL_FROM: 'hello@tokkun.test' };
  const { termsUrl, privacyUrl } = describeSite(siteSettings);
  addInformationPages(api, siteSettings);
  api.openapi(config, (c) => c.json({ providers: [], termsUrl, privacyUrl }, 200));

  serve(api);
  return { url, stop };
}
