const { availableParallelism } = require('node:os');

const ESM_ONLY = [
  'jose',
  'openid-client',
  'oauth4webapi',
  'oauth2-mock-server',
  'is-plain-obj',
  'three',
];

/** Global lookups are slow in Jest's sandbox. A module cannot declare a class with one of these names. */
const HOT_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'Float32Array',
  'isNaN',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Reflect',
  'RegExp',
  'Set',
  'String',
  'WeakMap',
];

module.exports = {
  testMatch: ['**/__tests__/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/apps/[^/]+/dist', '<rootDir>/.cache'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ESM_ONLY.join('|')})/)`],
  // three's CommonJS entry is deprecated and prints a warning for each test file.
  moduleNameMapper: { '^three$': 'three/src/Three.js' },
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  sandboxInjectedGlobals: HOT_GLOBALS,
  testTimeout: 60_000,
};
