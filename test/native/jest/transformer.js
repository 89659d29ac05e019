const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const BABEL_PATH_PATTERN =
  /node_modules\/@?react-native(-reorderable-list|-reanimated\/.*\/hook)?\//;
const BABEL_SOURCE_PATTERN = /@flow|^(import|}).* from ['"]react-native-reanimated['"]/m;

function createSwcTransformer(parser) {
  return swcJest.createTransformer({
    swcrc: false,
    inputSourceMap: false,
    jsc: { target: 'es2022', parser, transform: { react: { runtime: 'automatic' } } },
    // A module is loaded at its first use, so a test file pays only for the screens it opens.
    module: { type: 'commonjs', lazy: { patterns: ['.'] } },
  });
}

/** Uses Babel for Flow and for worklets, and SWC, which is many times faster, for the rest. */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const swcJavaScript = createSwcTransformer({ syntax: 'ecmascript', jsx: true });
  const swcTypeScript = createSwcTransformer({ syntax: 'typescript' });

  function selectTransformer(source, path) {
    if (BABEL_PATH_PATTERN.test(path) || BABEL_SOURCE_PATTERN.test(source)) return babel;
    return /\.tsx?$/.test(path) ? swcTypeScript : swcJavaScript;
  }

  return {
    getCacheKey: (source, path, options) =>
      selectTransformer(source, path).getCacheKey(source, path, options),
    process: (source, path, options) =>
      selectTransformer(source, path).process(source, path, options),
  };
};
