import path from 'node:path';
import {
  ANDROID_DIRECTORY,
  listMatches,
  listNativeFiles,
  readText,
  reportMissing,
} from './files';

const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;

/** Skips AppCompat's resources, whose names start with "abc_". */
const XML_REFERENCE_PATTERN = /[">]@(\w+\/(?!abc_)[\w.]+)/g;

/** Returns the resources that a file under res/ defines, as "type/name". */
function listDefinedResources(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split('-');
  if (resourceType !== 'values') {
    return [
      `${resourceType}/${name}`,
      ...listMatches(filePath, /"@\+(id\/\w+)"/g),
    ];
  }
  return Array.from(
    readText(filePath).matchAll(
      /<(\w+) name="([\w.]+)"(?:[^>]* type="(\w+)")?/g,
    ),
    ([, tagName, valueName, itemType]) => `${itemType ?? tagName}/${valueName}`,
  );
}

/** Returns the app resources that an XML or Kotlin file uses, as "type/name". */
function listUsedResources(filePath: string): string[] {
  return filePath.endsWith('.kt')
    ? listMatches(filePath, /(?<!\.)\bR\.(\w+\.\w+)/g).map(reference =>
        reference.replace('.', '/'),
      )
    : listMatches(filePath, XML_REFERENCE_PATTERN);
}

function checkResourceReferences(): string[] {
  const definedResources = listNativeFiles(/\/res\/.+\.(xml|png)$/).flatMap(
    listDefinedResources,
  );
  return listNativeFiles(/\.(xml|kt)$/).flatMap(filePath =>
    reportMissing(
      listUsedResources(filePath),
      definedResources,
      `${filePath} uses the undefined resource`,
    ),
  );
}

function checkManifestClasses(): string[] {
  return reportMissing(
    listMatches(MANIFEST_PATH, /android:name="(?:\.\w+)*\.(\w+)"/g),
    listNativeFiles(/\.kt$/).flatMap(filePath =>
      listMatches(filePath, /^class (\w+)/gm),
    ),
    `${MANIFEST_PATH} uses the undefined class`,
  );
}

/** A renamed database file would silently drop out of the system's backup. */
function checkBackupRules(): string[] {
  const [databaseName] = listMatches(
    'src/native/sql.ts',
    /DATABASE_FILE_NAME = '(.+)'/g,
  );
  return ['xml/data_extraction_rules', 'xml-v28/backup_rules'].flatMap(name =>
    reportMissing(
      [databaseName, `${databaseName}-wal`],
      listMatches(`${ANDROID_DIRECTORY}/res/${name}.xml`, /path="(.+?)"/g),
      `${name}.xml must include`,
    ),
  );
}

export function checkAndroidResources(): string[] {
  return [
    ...checkResourceReferences(),
    ...checkManifestClasses(),
    ...checkBackupRules(),
  ];
}
