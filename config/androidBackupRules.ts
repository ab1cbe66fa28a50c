import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

/** The session's key stays in this phone's Keystore, so a restored copy could not be decrypted. */
const EXCLUSIONS = '<exclude domain="sharedpref" path="SecureStore"/>';

/** Android 11 and earlier read the first resource, and later versions read the second. */
const RULE_RESOURCES = [
  {
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
  },
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup><device-transfer>${EXCLUSIONS}</device-transfer></data-extraction-rules>`,
  },
] as const;

/**
 * Lets Android's backup and device transfer carry everything but the secure store. The rules of
 * expo-secure-store include only shared preferences, which would leave patterns and stock behind.
 */
export function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithAttributes = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(configWithAttributes, [
    "android",
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      for (const { name, xml } of RULE_RESOURCES) {
        await writeFile(path.join(directory, `${name}.xml`), xml);
      }
      return mod;
    },
  ]);
}
