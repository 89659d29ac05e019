import { shifted, vector, type Vec } from '../rig/space';
import { ball, block, find, rod, type Spot } from './shapes';
import { backdrop, equipment, soft, type Prop } from './solid';

/** A barbell with one end in a swivel on the floor at `base`, and its loaded end at `held`. */
export function landmine(base: Vec, held: Spot = 'hands'): Prop {
  const swivel = shifted(base, [0, 0.06, 0]);
  return (body) => {
    const end = find(held, body);
    const down = vector(swivel).sub(end).normalize();
    const along = (metres: number): Vec => end.clone().addScaledVector(down, metres).toArray();
    return equipment(
      'barbell',
      backdrop(
        block(shifted(base, [0, 0.015, 0]), [0.3, 0.03, 0.3]),
        ball(swivel, 0.05),
        rod(swivel, along(0.38), 0.014),
      ),
      soft(rod(along(-0.05), along(0.38), 0.025)),
      rod(along(0.27), along(0.3), 0.045, 'trim'),
      rod(along(0.3), along(0.35), 0.15, 'iron'),
    );
  };
}
