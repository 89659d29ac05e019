import type { Demos } from '../../language';
import { curls } from './curls';
import { pullUps } from './pullUps';

export const pull: Demos[] = [curls, pullUps];
