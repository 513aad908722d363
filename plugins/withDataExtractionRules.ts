import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer; these rules do. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
