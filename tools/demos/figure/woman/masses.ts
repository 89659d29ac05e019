import { createLimbMass, createTrunkMass, type Mass } from '../anatomy';
import { blended, ellipsoid, slab, taper } from '../fields';

/** One mass, so that no outline divides it when it is lit. */
const CHEST = blended(0.03, [
  slab([0.06, 1.37, 0.054], [0.068, 0.056, 0.026], 9, 4.4),
  taper([0, 1.328, 0.056], [0.056, 1.328, 0.056], 0.052, 0.054),
]);

export const MASSES: Mass[] = [
  createTrunkMass('hips', ellipsoid([0, 0.965, 0], [0.138, 0.112, 0.084])),
  createTrunkMass('hips', slab([0.058, 0.93, -0.044], [0.086, 0.088, 0.066], 0, -2.6), 'glutes'),
  createTrunkMass('hips', ellipsoid([0.12, 0.925, -0.006], [0.054, 0.118, 0.07], 18), 'abductors'),
  createTrunkMass(
    'hips',
    ellipsoid([0.08, 0.94, 0.046], [0.042, 0.085, 0.042], -10),
    'hip-flexors',
  ),
  createTrunkMass('lumbar', ellipsoid([0, 1.11, 0], [0.094, 0.16, 0.07])),
  createTrunkMass('lumbar', ellipsoid([0.066, 1.11, 0.008], [0.04, 0.125, 0.054], 5), 'obliques'),
  createTrunkMass('lumbar', ellipsoid([0.028, 1.11, -0.042], [0.04, 0.135, 0.037]), 'lower-back'),
  createTrunkMass('lumbar', slab([0.026, 1.075, 0.056], [0.032, 0.052, 0.022], 0, 1.6), 'abs'),
  createTrunkMass('lumbar', slab([0.027, 1.155, 0.056], [0.033, 0.038, 0.022], 0, 1.6), 'abs'),
  createTrunkMass('chest', slab([0.028, 1.224, 0.058], [0.034, 0.038, 0.022], 0, 1.6), 'abs'),
  createTrunkMass('chest', ellipsoid([0, 1.32, -0.005], [0.124, 0.158, 0.084])),
  createTrunkMass('chest', CHEST, 'chest'),
  createTrunkMass('chest', ellipsoid([0.076, 1.275, -0.03], [0.05, 0.138, 0.058], -16), 'lats'),
  createTrunkMass(
    'collar',
    taper([0.104, 1.345, -0.024], [0.175, 1.412, -0.014], 0.028, 0.031),
    'lats',
  ),
  createTrunkMass(
    'chest',
    slab([0.05, 1.352, -0.067], [0.064, 0.07, 0.029], -4, -2.8),
    'upper-back',
  ),
  createTrunkMass('chest', ellipsoid([0.012, 1.435, -0.048], [0.058, 0.064, 0.036]), 'traps'),
  createTrunkMass(
    'collar',
    taper([0.026, 1.484, -0.026], [0.145, 1.432, -0.012], 0.028, 0.028),
    'traps',
  ),
  createTrunkMass('neck', taper([0, 1.47, -0.016], [0, 1.6, -0.005], 0.043, 0.037), 'neck'),
  createLimbMass('deltoid', ellipsoid([-0.005, -0.04, 0.005], [0.044, 0.08, 0.047]), 'shoulders'),
  createLimbMass(
    'deltoid',
    ellipsoid([0.003, -0.038, -0.015], [0.038, 0.072, 0.039]),
    'rear-delts',
  ),
  createLimbMass('upperArm', taper([0, -0.05, 0], [0, -0.2, 0], 0.036, 0.031)),
  createLimbMass('upperArm', ellipsoid([0.003, -0.168, 0.015], [0.035, 0.095, 0.034]), 'biceps'),
  createLimbMass('upperArm', ellipsoid([-0.002, -0.15, -0.015], [0.039, 0.112, 0.035]), 'triceps'),
  createLimbMass('elbow', taper([0, -0.22, 0], [0, -0.29, 0], 0.031, 0.03)),
  createLimbMass('forearm', taper([0, 0, 0], [0, -0.255, 0], 0.029, 0.022)),
  createLimbMass('forearm', ellipsoid([0, -0.095, 0], [0.035, 0.125, 0.035]), 'forearms'),
  createLimbMass('thigh', taper([0.004, -0.02, 0], [0, -0.43, 0], 0.074, 0.045)),
  createLimbMass('thigh', ellipsoid([0.01, -0.2, 0.02], [0.071, 0.21, 0.065]), 'quads'),
  createLimbMass('thigh', ellipsoid([0.005, -0.195, -0.023], [0.066, 0.2, 0.06]), 'hamstrings'),
  createLimbMass('thigh', ellipsoid([-0.032, -0.17, 0.002], [0.044, 0.16, 0.058]), 'adductors'),
  createLimbMass('shin', taper([0, 0, 0], [0, -0.41, 0], 0.043, 0.027)),
  createLimbMass('shin', ellipsoid([0, -0.145, -0.016], [0.05, 0.135, 0.048]), 'calves'),
  createLimbMass('shin', ellipsoid([0.005, -0.19, 0.016], [0.031, 0.16, 0.028]), 'shins'),
];
