import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

/** The `file` domain is the document directory. Whatever is not excluded is backed up. */
const CLOUD_BACKUP_RULES = { exclude: { $: { domain: 'file', path: 'photos' } } };

const RULE_RESOURCES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': CLOUD_BACKUP_RULES },
  },
  {
    // Android 12 and later, where a device-to-device transfer still includes the photos.
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': CLOUD_BACKUP_RULES } },
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { name, xml } of RULE_RESOURCES) {
        await XML.writeXMLAsync({ path: join(xmlDirectory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });

/** Excludes photos from cloud backup: above 25 MB, Android skips the records too. */
const withAndroidBackupRules: ConfigPlugin = (config) => withRuleAttributes(withRuleFiles(config));

export default withAndroidBackupRules;
