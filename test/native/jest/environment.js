const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { randomUUID } = require('node:crypto');
const { join } = require('node:path');

/** Runs the stand-in API outside the sandbox, where Expo has replaced fetch, URL and streams. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Babel inlines this variable, and SWC does not.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    this.global.fetchFromStandInApi = async (path, init) => {
      this.server ??= startServer();
      // A long render blocks the event loop, so a kept-alive socket could time out as it is reused.
      const headers = { ...init?.headers, Connection: 'close' };
      return globalThis.fetch(`${(await this.server).url}${path}`, { ...init, headers });
    };
  }

  async teardown() {
    await (await this.server)?.stop();
    await super.teardown();
  }
};

let standInApi;

function startServer() {
  standInApi ??= require('tsx/cjs/api').require('../../../dev/stand-in-api', module.filename);
  const accountsFile = join(process.env.NATIVE_TEMP_DIRECTORY, `accounts-${randomUUID()}.json`);
  return standInApi.startStandInApi({ port: 0, quiet: true, accountsFile });
}
