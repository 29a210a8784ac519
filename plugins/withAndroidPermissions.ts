import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const android = (name: string): string => `android.permission.${name}`;

/** Each permission, with the last API level that needs it. */
const GRANTED: [name: string, maxSdkVersion?: number][] = [
  [android('POST_NOTIFICATIONS')],
  [android('VIBRATE')],
  [android('RECEIVE_BOOT_COMPLETED')],
  // Without one of these two, Android 12 and later ring up to an hour late and do not say so.
  [android('USE_EXACT_ALARM')],
  [android('SCHEDULE_EXACT_ALARM'), 32],
  // WorkManager, which runs the background refresh, needs these two.
  [android('WAKE_LOCK')],
  [android('ACCESS_NETWORK_STATE')],
  [android('INTERNET')],
  [android('CAMERA')],
  // Before Android 10 the image picker refuses to take a photo without it.
  [android('WRITE_EXTERNAL_STORAGE'), 28],
  // expo-screen-capture registers a screenshot callback as it loads, which throws without it.
  [android('DETECT_SCREEN_CAPTURE')],
];

/** What the template, a library or a library's own dependency would add. */
const BLOCKED = [
  ...[
    'SYSTEM_ALERT_WINDOW',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'FOREGROUND_SERVICE',
  ].map(android),
  'com.google.android.gms.permission.AD_ID',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger's, for launcher badges, which the app does not set.
  android('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withAndroidPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const decided = [...GRANTED.map(([name]) => name), ...BLOCKED];
    // Anything else stays, so that the test of the exact list shows what a new library wants.
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !decided.includes($['android:name']),
    );
    manifest['uses-permission'] = [
      ...others,
      ...GRANTED.map(([name, maxSdkVersion]) => ({
        $: {
          'android:name': name,
          ...(maxSdkVersion && {
            'android:maxSdkVersion': String(maxSdkVersion),
            'tools:replace': 'android:maxSdkVersion',
          }),
        },
      })),
      ...BLOCKED.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    // The camera permission would otherwise hide the app from phones that have none.
    manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
    ];
    return mod;
  });

export default withAndroidPermissions;
