const { parse } = require('node:path');

/** Turns a sound file into its base name. The preset gives every asset the same number. */
exports.process = (_source, path) => ({
  code: `module.exports = ${JSON.stringify(parse(path).name)};`,
});
