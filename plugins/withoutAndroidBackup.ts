import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const FOLDERS = ['root', 'file', 'database', 'sharedpref'];
const DOMAINS = [...FOLDERS, ...FOLDERS.map((folder) => `device_${folder}`), 'external'];

/** From Android 12, `allowBackup="false"` no longer stops the copy to a new phone. These rules do. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
  const withRulesNamed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });
  return withDangerousMod(withRulesNamed, [
    'android',
    async (mod) => {
      const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);
};

export default withoutAndroidBackup;
