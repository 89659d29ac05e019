import type { SetTag } from '@tokkun/rules';

export const SET_TAG_LABELS = {
  drop: {
    name: 'Drop set',
    letter: 'D',
    description: 'Lighter, straight after a set. Leaves your next target alone',
    icon: 'trending-down-outline',
  },
  failure: {
    name: 'To failure',
    letter: 'F',
    description: 'You could not have done any more',
    icon: 'battery-dead-outline',
  },
} as const satisfies Record<SetTag, object>;
