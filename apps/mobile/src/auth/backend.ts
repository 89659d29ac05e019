import { serverConfigSchema, type ServerConfig } from '@tokkun/contract';

import { loadStoredValue, type StoredValue } from '../account/storedValue';
import { createApi, type Api } from '../api/api';
import type { Services } from '../services';
import { loadAuth, type Auth } from './auth';

export interface Backend {
  api: Api;
  auth: Auth;
  /** The last that was heard, so that legal links show offline too. */
  config: StoredValue<ServerConfig | null>;
}

export async function loadBackend({
  network,
  apiUrl,
  secureStorage,
  storage,
}: Services): Promise<Backend> {
  const api = createApi(network, apiUrl);
  const [auth, config] = await Promise.all([
    loadAuth(secureStorage, api),
    loadStoredValue(storage, 'server-config', serverConfigSchema.nullable().catch(null)),
  ]);
  return { api, auth, config };
}
