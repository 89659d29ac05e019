import type { ServerConfig } from '@tokkun/contract';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AuthState } from '../../auth/authState';
import type { Backend } from '../../auth/backend';
import { useProvided } from '../../utils/useProvided';

export const BackendContext = createContext<Backend | null>(null);

export const useBackend = (): Backend => useProvided(BackendContext);
export const useAuthState = (): AuthState => useStore(useBackend().auth.state);
export const useServerConfig = (): ServerConfig | null => useStore(useBackend().config);
