const { availableParallelism } = require('node:os');

const ESM_ONLY = [
  'jose',
  'openid-client',
  'oauth4webapi',
  'oauth2-mock-server',
  'is-plain-obj',
  'three',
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
  // Global lookups are slow in Jest's sandbox, and the geometry tests call Math in inner loops.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60_000,
};
