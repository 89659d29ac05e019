import type { Trunk } from './body';
import type { TrunkAngles } from './pose';
import { direction, rotation, toWorld, turned, vector, type Vec } from './space';

export function buildTrunk(position: Vec, angles: TrunkAngles): Trunk {
  const spineJoint = rotation(angles.curl / 2, 0, -angles.bend / 2).multiply(
    rotation(0, angles.twist / 2),
  );
  const neckJoint = rotation(angles.nod / 2, angles.look / 2, -angles.headTilt / 2);
  const hips = {
    position: vector(position),
    rotation: turned(rotation(angles.pitch, angles.yaw, -angles.roll), 0, angles.spin),
  };
  const lumbar = {
    position: toWorld(hips, [0, 0.1, 0]),
    rotation: hips.rotation.clone().multiply(spineJoint),
  };
  const ribs = lumbar.rotation.clone().multiply(spineJoint);
  const chest = {
    position: toWorld(lumbar, [0, 0.17, 0]).add(direction(ribs, [0, 0.235, 0])),
    rotation: ribs,
  };
  const neck = {
    position: toWorld(chest, [0, 0.055, -0.015]),
    rotation: ribs.clone().multiply(neckJoint),
  };
  const head = {
    position: toWorld(neck, [0, 0.078, 0.012]),
    rotation: neck.rotation.clone().multiply(neckJoint),
  };
  return { hips, lumbar, chest, neck, head };
}
