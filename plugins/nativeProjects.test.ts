import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { PALETTES } from '@/constants/theme';

const MAIN = 'android/app/src/main';
const IOS = 'ios/OfflineCalendarNotes';

let project, manifest, application;

const text = (path) => readFileSync(join(project, path), 'utf8');
const readXml = (path) => XML.readXMLAsync({ path: resolve(project, path) });
const readPlist = (path) => plist.parse(text(`${IOS}/${path}`));
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
const node = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8', stdio: 'pipe' });

/** The packages that a platform links, and the folders of their native code. */
function linkedPackages(platform) {
  const ask = (command, target) =>
    JSON.parse(node('node_modules/expo/bin/autolinking', command, '-p', target, '--json'));
  const expo = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask('react-native-config', platform);
  const names = [
    ...expo.modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];
  const folders = [
    ...expo.modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms[platform]?.sourceDir),
  ];
  return { names, folders: folders.filter(Boolean), configuration: expo.configuration };
}

// Generates both native projects in a copy, from the template that ships inside `expo`.
beforeAll(async () => {
  project = mkdtempSync(join(tmpdir(), 'native-projects-'));
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  node('scripts/expo.mjs', 'prebuild', project, '--no-install');
  ({ manifest } = await readXml(`${MAIN}/AndroidManifest.xml`));
  [application] = manifest.application;
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  let linked;
  beforeAll(() => void (linked = linkedPackages('android')));

  test('asks for exactly these permissions', () => {
    const granted = manifest['uses-permission'].filter((entry) => !isRemoved(entry));
    const upTo = ({ $ }) => ($['android:maxSdkVersion'] ? ` to ${$['android:maxSdkVersion']}` : '');
    expect(granted.map((entry) => nameOf(entry) + upTo(entry)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM to 32',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE to 28',
    ]);
  });

  test('blocks the advertising id, push, the install referrer, overlays and the microphone', () => {
    expect(manifest['uses-permission'].filter(isRemoved).map(nameOf)).toEqual(
      expect.arrayContaining([
        'com.google.android.gms.permission.AD_ID',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        'SYSTEM_ALERT_WINDOW',
        'RECORD_AUDIO',
      ]),
    );
  });

  test("grants or blocks every permission in a linked library's own manifest", async () => {
    const paths = linked.folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml'));
    const libraries = await Promise.all(paths.filter(existsSync).map(readXml));
    const wanted = libraries.flatMap((xml) => xml.manifest['uses-permission'] ?? []).map(nameOf);
    expect(wanted).toContain('READ_MEDIA_IMAGES');
    const decided = manifest['uses-permission'].map(nameOf);
    expect(wanted.filter((name) => !decided.includes(name))).toEqual([]);
  });

  test('copies nothing to the cloud or to a new phone', async () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const folders = 'root file database sharedpref';
    const domains = `${folders} ${folders.replace(/\w+/g, 'device_$&')} external`.split(' ');
    const nothing = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }];
    expect(await readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)).toEqual({
      'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
    });
  });

  test('switches off whatever would report to Google', () => {
    expect(application.service.filter(isRemoved).map(nameOf)).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    ]);
    const values = application['meta-data'].map((entry) => [
      nameOf(entry),
      isRemoved(entry) ? 'removed' : entry.$['android:value'],
    ]);
    expect(Object.fromEntries(values)).toMatchObject({
      firebase_messaging_auto_init_enabled: 'false',
      firebase_analytics_collection_enabled: 'false',
      firebase_data_collection_default_enabled: 'false',
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
      'com.google.mlkit.vision.DEPENDENCIES': 'removed',
      'expo.modules.updates.ENABLED': 'false',
    });
    expect(existsSync(join(project, 'android/app/google-services.json'))).toBe(false);
    expect(text('android/app/build.gradle')).not.toContain('google-services');
  });

  test('builds the camera without its barcode and document scanners', () => {
    const properties = text('android/gradle.properties');
    expect(properties).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(properties).toContain('expo.camera.document-scanner-enabled=false');
    expect(linked.configuration.buildFromSource).toContain('expo-camera');
  });

  describe('starts the app with no screen', () => {
    const RECEIVER = 'expo.modules.notifications.service.NotificationsService';
    const RUN =
      'FirebaseMessagingDelegate.runTaskManagerTasks(context.applicationContext, Bundle())';
    const library = () => linked.folders.find((folder) => folder.includes('expo-notifications'));
    const kotlinOf = (name) =>
      readFileSync(`${library()}/src/main/java/${name.replaceAll('.', '/')}.kt`, 'utf8').replace(
        /\s+/g,
        ' ',
      );

    test("by the library's own receiver, on a change of zone or clock", async () => {
      const receiver = application.receiver.find((entry) => nameOf(entry) === RECEIVER);
      expect(receiver['intent-filter'].flatMap(({ action }) => action.map(nameOf))).toEqual([
        'android.intent.action.TIMEZONE_CHANGED',
        'android.intent.action.TIME_SET',
      ]);
      // Gradle joins two entries only if they have one name and agree.
      const { manifest: theirs } = await readXml(`${library()}/src/main/AndroidManifest.xml`);
      expect(theirs.application[0].receiver[0].$).toMatchObject({
        ...receiver.$,
        'android:name': '.service.NotificationsService',
      });
    });

    test.each([
      'intent.action == Intent.ACTION_TIMEZONE_CHANGED || intent.action == Intent.ACTION_TIME_CHANGED) {',
      'onSetupScheduledNotifications(context, intent)',
      'if (identifier != "wake") { onNotificationTriggered(context, intent) } if (identifier.startsWith("wake")) {',
    ])('through the patch, after %s', (cause) => {
      expect(kotlinOf(RECEIVER)).toContain(`${cause} ${RUN}`);
    });

    test('with a call that the library has, built from source', () => {
      const delegate = 'expo.modules.notifications.service.delegates.FirebaseMessagingDelegate';
      expect(kotlinOf(RECEIVER)).toContain(`import ${delegate} `);
      expect(kotlinOf(delegate)).toContain(
        'fun runTaskManagerTasks(applicationContext: Context, bundle: Bundle)',
      );
      expect(linked.configuration.buildFromSource).toContain('expo-notifications');
    });
  });

  test('links ML Kit, and neither of the packages for iOS', () => {
    expect(linked.names.filter((name) => /text-|blob-util|expo-updates$/.test(name))).toEqual([
      '@react-native-ml-kit/text-recognition',
    ]);
  });

  test("has a notification icon, and a splash in each theme's colour", () => {
    expect(existsSync(join(project, MAIN, 'res/drawable-xxhdpi/notification_icon.png'))).toBe(true);
    const { light, dark } = PALETTES;
    const colours = text(`${MAIN}/res/values/colors.xml`);
    expect(colours).toContain(`"notification_icon_color">${dark.solid}`);
    expect(colours).toContain(`"splashscreen_background">${light.gradient[0]}`);
    expect(text(`${MAIN}/res/values-night/colors.xml`)).toContain(
      `"splashscreen_background">${dark.gradient[0]}`,
    );
  });
});

describe('iOS', () => {
  test('has the scene life cycle, without which iOS 27 stops the app at launch', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
    expect(text(`${IOS}/SceneDelegate.swift`)).toContain('SceneDelegate: ExpoAppSceneDelegate');
    expect(text(`${IOS}.xcodeproj/project.pbxproj`)).toContain('SceneDelegate.swift in Sources');
  });

  test('has the time-sensitive entitlement, and no push or iCloud', () => {
    expect(readPlist('OfflineCalendarNotes.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('asks for the camera and photos, and in a debug build for the local network', () => {
    const usages = Object.entries(readPlist('Info.plist')).filter(([key]) => /Usage/.test(key));
    expect(Object.fromEntries(usages)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('stay on this phone'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('stay on this phone'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    expect(text(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('may refresh in the background, takes no push and shares no folder', () => {
    const info = readPlist('Info.plist');
    expect([...info.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
    expect(info).not.toHaveProperty('LSApplicationQueriesSchemes');
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('bundles the silent sound that "vibration only" plays', () => {
    expect(text(`${IOS}.xcodeproj/project.pbxproj`)).toContain('silence.wav in Resources');
    const wav = readFileSync(join(project, IOS, 'silence.wav'));
    expect(wav.toString('latin1', 8, 12)).toBe('WAVE');
    expect(new Set(wav.subarray(44))).toEqual(new Set([0]));
  });

  test("links the system's recogniser, and no ML Kit or barcode scanner", () => {
    const { names } = linkedPackages('ios');
    expect(names.filter((name) => /text-|blob-util|expo-updates$/.test(name)).sort()).toEqual([
      'expo-text-extractor',
      'react-native-blob-util',
    ]);
    expect(JSON.parse(text('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });
});
