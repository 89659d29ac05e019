import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import memoize from 'lodash/memoize';

import withAndroidBackupRules from '../../../apps/mobile/plugins/withAndroidBackupRules';

const RELEASE_APP = 'apps/mobile';

/** The Info.plist and AndroidManifest.xml that the config plugins generate. */
const introspectConfig = memoize((appDirectory) => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '../../..', appDirectory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    privacyManifest: config.ios.privacyManifests,
    manifest: android.manifest.manifest,
  };
});

function getAndroidPermissions({ removed }) {
  return introspectConfig(RELEASE_APP)
    .manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test.each([RELEASE_APP, 'dev/app'])('%s adopts the iOS scene life cycle', (appDirectory) => {
  const { UIApplicationSceneManifest } = introspectConfig(appDirectory).infoPlist;
  expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

describe('permissions', () => {
  test('iOS declares no access to private data', () => {
    const keys = Object.keys(introspectConfig(RELEASE_APP).infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('iOS declares no background audio', () => {
    expect(introspectConfig(RELEASE_APP).infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
  });

  test('iOS lets a rest alert through a Focus', () => {
    expect(introspectConfig(RELEASE_APP).entitlements).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('Android requests only what the app uses', () => {
    expect(getAndroidPermissions({ removed: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('Android removes the storage and overlay permissions that libraries add', () => {
    expect(getAndroidPermissions({ removed: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });
});

describe('the iOS privacy manifest', () => {
  const getPrivacyManifest = () => introspectConfig(RELEASE_APP).privacyManifest;

  test('declares no tracking', () => {
    expect(getPrivacyManifest()).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('declares the data that the backend stores, for app functionality alone', () => {
    expect(getPrivacyManifest().NSPrivacyCollectedDataTypes).toEqual(
      ['EmailAddress', 'UserID', 'PurchaseHistory'].map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    );
  });

  test.each([
    ['UserDefaults', ['CA92.1']],
    ['FileTimestamp', ['C617.1', '3B52.1']],
    ['DiskSpace', ['E174.1']],
    ['SystemBootTime', ['35F9.1']],
  ])('gives the reasons for the %s APIs', (category, reasons) => {
    expect(getPrivacyManifest().NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    });
  });
});

describe('the system backup', () => {
  test('includes the settings on iOS', () => {
    expect(introspectConfig(RELEASE_APP).infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('follows the app’s own rules on Android', () => {
    expect(introspectConfig(RELEASE_APP).manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  // Introspection skips mods that write files, so this test runs the mod itself.
  test.each([
    ['backup_rules', 'full-backup-content'],
    ['data_extraction_rules', 'cloud-backup'],
    ['data_extraction_rules', 'device-transfer'],
  ])('excludes only the secure store in %s.xml, <%s>', async (resourceName, tagName) => {
    const projectRoot = mkdtempSync(join(tmpdir(), 'tokkun-'));
    mkdirSync(join(projectRoot, 'android'));
    await withAndroidBackupRules({}).mods.android.dangerous({ modRequest: { projectRoot } });
    const xmlPath = join(projectRoot, `android/app/src/main/res/xml/${resourceName}.xml`);
    const xml = readFileSync(xmlPath, 'utf8');
    rmSync(projectRoot, { recursive: true });

    expect(xml).toContain(
      `<${tagName}><exclude domain="sharedpref" path="SecureStore.xml"/></${tagName}>`,
    );
  });
});
