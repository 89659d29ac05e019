const { maxWorkers, sandboxInjectedGlobals } = require('./jest.config');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
/** Name prefixes of the packages that ship Flow, TypeScript, JSX or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@tanstack',
  'color',
  'standard-navigation',
  'toggle-switch-react-native',
];

function createProject(platform, otherPlatform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // A global option, which Jest rejects in a project.
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)', `!**/*.${otherPlatform}.test.ts?(x)`],
    testEnvironment: '<rootDir>/test/native/jest/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.wav$': '<rootDir>/test/native/jest/soundTransformer.js',
      ...preset.transform,
      [SOURCE_FILE_PATTERN]: ['<rootDir>/test/native/jest/transformer.js', { platform }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/jest/setup.ts'],
    sandboxInjectedGlobals,
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  };
}

module.exports = {
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
  globalSetup: '<rootDir>/test/native/jest/globalSetup.js',
  maxWorkers,
  // With an empty cache, a worker's first test also transforms React Native and the app.
  testTimeout: 180_000,
};
