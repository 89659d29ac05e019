const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Runs an API outside the sandbox, where Expo has replaced fetch, URL and streams: the stand-in,
 * or the real backend on PostgreSQL for a test file with the docblock pragma `@api backend`.
 */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    const startServer = context.docblockPragmas.api === 'backend' ? startBackend : startStandIn;
    const getServer = () => (this.server ??= startServer());
    // Babel inlines this variable, and SWC does not.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    this.global.getApiServer = getServer;
    this.global.fetchFromApi = async (path, init) => {
      // A long render blocks the event loop, so a kept-alive socket could time out as it is reused.
      const headers = { ...init?.headers, Connection: 'close' };
      const url = new globalThis.URL(path, (await getServer()).url);
      return globalThis.fetch(url, { ...init, headers });
    };
  }

  async teardown() {
    await (await this.server)?.stop();
    await super.teardown();
  }
};

let standInModule;
let backendModule;

const requireTypeScript = (path) => require('tsx/cjs/api').require(path, module.filename);

function startStandIn() {
  standInModule ??= requireTypeScript('../../../dev/stand-in-api');
  return standInModule.startStandInApi({ port: 0 });
}

function startBackend() {
  backendModule ??= requireTypeScript('./startBackend');
  return backendModule.startBackend();
}
