import type { Mission } from '@tokkun/contract';

import missionList from './missions.json';

export const missions = missionList as Mission[];
