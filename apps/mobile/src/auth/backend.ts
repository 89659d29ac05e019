import { serverConfigSchema, type ServerConfig } from '@tokkun/contract';

import { loadStoredValue, type StoredValue } from '../account/storedValue';
import { logError } from '../actions/errorLog';
import { createApi, type Api } from '../api/api';
import type { Services } from '../services';
import { loadAuth, type Auth } from './auth';
import { loadLocalAccounts, type LocalAccounts } from './localAccounts';

export interface Backend {
  api: Api;
  auth: Auth;
  localAccounts: LocalAccounts;
  /** The last that was heard, so that legal links show offline too. */
  config: StoredValue<ServerConfig | null>;
}

export async function loadBackend(services: Services): Promise<Backend> {
  const { network, apiUrl, secureStorage, storage } = services;
  const api = createApi(network, apiUrl);
  const [localAccounts, config] = await Promise.all([
    loadLocalAccounts(storage),
    loadStoredValue(storage, 'server-config', serverConfigSchema.nullable().catch(null)),
  ]);
  const auth = await loadAuth(secureStorage, api, {
    lastEmail: localAccounts.state.getState().at(-1)?.email ?? '',
    onReadError: (error) => void logError(services, 'open', error),
  });
  return { api, auth, localAccounts, config };
}
