const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const WORKLET_PATH_PATTERN = /node_modules\/react-native-(reorderable-list|reanimated\/.*\/hook)\//;
const WORKLET_SOURCE_PATTERN = /^(import|}).* from ['"]react-native-reanimated['"]/m;
const FLOW_PATH_PATTERN = /node_modules\/@?react-native\//;

function createSwcTransformer(parser) {
  return swcJest.createTransformer({
    swcrc: false,
    inputSourceMap: false,
    jsc: {
      target: 'es2022',
      parser,
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
    // A module is loaded at its first use, so a test file pays only for the screens it opens.
    module: { type: 'commonjs', lazy: { patterns: ['.'] } },
  });
}

/** Uses Babel for worklets, and SWC, which is many times faster, for the rest. */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const swcJavaScript = createSwcTransformer({ syntax: 'ecmascript', jsx: true });
  const swcFlow = createSwcTransformer({
    syntax: 'flow',
    jsx: true,
    all: true,
    components: true,
    enums: true,
  });
  const swcTypeScript = createSwcTransformer({ syntax: 'typescript' });

  function selectTransformer(source, path) {
    if (WORKLET_PATH_PATTERN.test(path) || WORKLET_SOURCE_PATTERN.test(source)) return babel;
    if (/\.tsx?$/.test(path)) return swcTypeScript;
    return FLOW_PATH_PATTERN.test(path) || source.includes('@flow') ? swcFlow : swcJavaScript;
  }

  return {
    getCacheKey: (source, path, options) =>
      selectTransformer(source, path).getCacheKey(source, path, options),
    process: (source, path, options) =>
      selectTransformer(source, path).process(source, path, options),
  };
};
