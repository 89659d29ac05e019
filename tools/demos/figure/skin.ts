import { Matrix4, Quaternion, Vector3, Vector4 } from 'three';

import type { Body } from '../rig/body';
import { direction, type Frame } from '../rig/space';
import { SCULPTED, skeletonOf } from './bones';
import { store, type Mesh } from './mesh';
import { BONES_PER_VERTEX, type Weights } from './weights';

/** How a bone has moved since the sculpt, as a matrix and as a dual quaternion. */
interface Move {
  matrix: Matrix4;
  real: Vector4;
  dual: Vector4;
}

const REST = skeletonOf(SCULPTED);
/** Dual quaternions alone bulge at a joint, and matrices alone collapse it. */
const MATRIX_SHARE = 0.3;

function moveOf(bone: Frame, index: number): Move {
  const rest = REST[index] as Frame;
  const turn = rest.rotation.clone().invert().premultiply(bone.rotation);
  const shift = bone.position.clone().sub(direction(turn, rest.position));
  const dual = new Quaternion(shift.x, shift.y, shift.z, 0).multiply(turn);
  return {
    matrix: new Matrix4().makeRotationFromQuaternion(turn).setPosition(shift),
    real: new Vector4(...turn),
    dual: new Vector4(...dual),
  };
}

/** Bends the sculpted body to a pose. */
export function skin(mesh: Mesh, { bones, shares }: Weights, body: Body): Mesh {
  const moves = skeletonOf(body).map(moveOf);
  const positions = new Float32Array(mesh.positions.length);
  const normals = new Float32Array(positions.length);
  const [rest, linear, scratch] = [new Vector3(), new Vector3(), new Vector3()];
  const [real, dual, turn] = [new Vector4(), new Vector4(), new Quaternion()];

  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const first = vertex * BONES_PER_VERTEX;
    const leader = moves[bones[first] ?? 0] as Move;
    rest.fromArray(mesh.positions, vertex * 3);
    linear.set(0, 0, 0);
    real.set(0, 0, 0, 0);
    dual.set(0, 0, 0, 0);
    for (let slot = first; slot < first + BONES_PER_VERTEX && shares[slot]; slot++) {
      const move = moves[bones[slot] ?? 0] as Move;
      const share = shares[slot] ?? 0;
      const signed = move.real.dot(leader.real) < 0 ? -share : share;
      linear.addScaledVector(scratch.copy(rest).applyMatrix4(move.matrix), share);
      real.addScaledVector(move.real, signed);
      dual.addScaledVector(move.dual, signed);
    }
    const scale = 1 / real.length();
    const { x, y, z, w } = real.multiplyScalar(scale);
    turn.set(x, y, z, w);
    scratch.set(
      w * dual.x - dual.w * x + y * dual.z - z * dual.y,
      w * dual.y - dual.w * y + z * dual.x - x * dual.z,
      w * dual.z - dual.w * z + x * dual.y - y * dual.x,
    );
    rest.applyQuaternion(turn).addScaledVector(scratch, scale);
    store(positions, vertex * 3, rest.lerp(linear, MATRIX_SHARE));
    store(normals, vertex * 3, scratch.fromArray(mesh.normals, vertex * 3).applyQuaternion(turn));
  }
  return { ...mesh, positions, normals };
}
