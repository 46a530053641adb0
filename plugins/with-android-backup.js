const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// With an <include>, nothing else is backed up. That leaves out expo-secure-store's preferences,
// which hold the tokens.
const INCLUDE_NOTES = '<include domain="file" path="async-storage/" />';
const INCLUDE_ATTACHMENTS = '<include domain="file" path="attachments/" />';

/** Android skips the cloud backup of an app above 25 MB, so attachments move only phone to phone. */
const RULE_FILES = [
  {
    // Android 11 and lower.
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>
  ${INCLUDE_NOTES}
</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_NOTES}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_NOTES}
    ${INCLUDE_ATTACHMENTS}
  </device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { resourceName, xml } of RULE_FILES) {
    await writeFile(
      path.join(directory, `${resourceName}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULE_FILES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

module.exports = function withAndroidBackup(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  );
};
