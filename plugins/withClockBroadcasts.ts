import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const RECEIVER = 'expo.modules.notifications.service.NotificationsService';
const ACTIONS = ['android.intent.action.TIMEZONE_CHANGED', 'android.intent.action.TIME_SET'];

/**
 * Gradle adds this filter to those that the library's receiver has. Without the patch of
 * expo-notifications, the receiver throws on both.
 */
const withClockBroadcasts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER);
    const action = ACTIONS.map((name) => ({ $: { 'android:name': name } }));
    application.receiver = [
      ...others,
      {
        $: { 'android:name': RECEIVER, 'android:exported': 'false' },
        'intent-filter': [{ action }],
      },
    ];
    return mod;
  });

export default withClockBroadcasts;
