import { createContext } from 'react';

import type { Services } from '../../services';
import { useProvided } from '../../utils/useProvided';

export const ServicesContext = createContext<Services | null>(null);
export const useServices = (): Services => useProvided(ServicesContext);
