import { AndroidConfig, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** Through this service ML Kit finds where to send usage figures and an install identifier. */
const REPORTING_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

const SWITCHES = {
  // expo-notifications links Firebase messaging, which would register the phone by itself.
  firebase_messaging_auto_init_enabled: 'false',
  firebase_analytics_collection_enabled: 'false',
  firebase_data_collection_default_enabled: 'false',
  // The note editor is a WebView, which otherwise reports to Google too.
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** expo-camera's request that Play services download a barcode scanner. */
const MODEL_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';

/** The entries, with one that has Gradle drop the libraries' entry of that name. */
function removing<Entry extends { $: { 'android:name': string } }>(
  entries: Entry[] | undefined,
  name: string,
): (Entry | { $: { 'android:name': string; 'tools:node': 'remove' } })[] {
  const others = (entries ?? []).filter(({ $ }) => $['android:name'] !== name);
  return [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
}

const withoutReporting: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(SWITCHES)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    application.service = removing(application.service, REPORTING_SERVICE);
    application['meta-data'] = removing(application['meta-data'], MODEL_DOWNLOAD);
    return mod;
  });

/** expo-camera links Google's document scanner, and its own plugin has no option against that. */
const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'expo.camera.document-scanner-enabled', 'false');
    return mod;
  });

/** Stops the libraries from talking to Google. Reminders are local and need no push. */
const withoutVendorServices: ConfigPlugin = (config) =>
  withoutDocumentScanner(withoutReporting(config));

export default withoutVendorServices;
