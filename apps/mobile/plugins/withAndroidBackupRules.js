const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// The secure store's encryption key never leaves the device, so its values cannot be restored.
const EXCLUDE_SECURE_STORE = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

const XML_RESOURCES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${EXCLUDE_SECURE_STORE}</full-backup-content>`,
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_SECURE_STORE}</cloud-backup>
  <device-transfer>${EXCLUDE_SECURE_STORE}</device-transfer>
</data-extraction-rules>`,
};

async function writeXmlResources(config) {
  const { projectRoot } = config.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const xmlDirectory = path.join(resourceDirectory, 'xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const [name, xml] of Object.entries(XML_RESOURCES)) {
    await writeFile(path.join(xmlDirectory, `${name}.xml`), xml);
  }
  return config;
}

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Replaces expo-secure-store's backup rules, which include only shared preferences and so leave
 * the training database out of Android's backup and device transfer.
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithResources = withDangerousMod(config, ['android', writeXmlResources]);
  return withAndroidManifest(configWithResources, setManifestAttributes);
};
