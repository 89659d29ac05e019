import type { Demos } from '../../language';
import { bikes } from './bikes';
import { jumps } from './jumps';
import { strides } from './strides';
import { throws } from './throws';

export const cardio: Demos[] = [bikes, jumps, strides, throws];
