const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = function setUpRun() {
  const tempDirectory = mkdtempSync(join(tmpdir(), 'tokkun-native-'));
  process.on('exit', () => rmSync(tempDirectory, { recursive: true }));
  process.env.NATIVE_TEMP_DIRECTORY = tempDirectory;
  process.env.TZ = 'America/New_York';
};
