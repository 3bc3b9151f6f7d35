/** Checks of the values that native code repeats from TypeScript. */
import { version } from '../../package.json';
import { RESOURCES } from '../../src/locales/i18n';
import {
  ANDROID_DIRECTORY,
  KOTLIN_DIRECTORY,
  listMatches,
  listNativeFiles,
  readText,
  reportMissing,
} from './files';

interface StringCatalog {
  strings: Record<string, { extractionState?: string; localizations: object }>;
}

const BUILD_SETTINGS_PATH = 'BuildSettings.xcconfig';
const HEX_COLOR_PATTERN = /(#[0-9A-F]{6})\b/g;
const LANGUAGES = Object.keys(RESOURCES);

export function checkBuildSettings(): string[] {
  return reportMissing(
    [version],
    listMatches(BUILD_SETTINGS_PATH, /^APP_VERSION = (.+)$/gm),
    `APP_VERSION in ${BUILD_SETTINGS_PATH} must be`,
  );
}

export function checkSnapshotFields(): string[] {
  const swiftPath = 'ios/HashpennyWidget/WidgetSnapshot.swift';
  const kotlinPath = `${KOTLIN_DIRECTORY}/widget/WidgetSnapshot.kt`;
  const swiftFields = listMatches(swiftPath, /^ {2}let (\w+):/gm);
  const kotlinFields = listMatches(kotlinPath, /json\.\w+\("(\w+)"\)/g);
  const fields = listMatches('src/platform/widget.ts', /^ {2}(\w+):/gm);
  return [
    ...reportMissing(swiftFields, fields, 'WidgetSnapshot has no field'),
    ...reportMissing(swiftFields, kotlinFields, `${kotlinPath} must decode`),
    ...reportMissing(kotlinFields, swiftFields, `${swiftPath} must decode`),
  ];
}

export function checkColors(): string[] {
  const tokens = listMatches('src/styles/designTokens.json', HEX_COLOR_PATTERN);
  return listNativeFiles(/\.(swift|xml)$/).flatMap(filePath =>
    reportMissing(
      listMatches(filePath, HEX_COLOR_PATTERN),
      tokens,
      `${filePath} uses a colour that is no design token:`,
    ),
  );
}

function listAndroidStrings(language: string): string[] {
  const directory = language === 'en' ? 'values' : `values-${language}`;
  return listMatches(
    `${ANDROID_DIRECTORY}/res/${directory}/strings.xml`,
    /<string name="(\w+)">/g,
  );
}

/** Skips the entries that Xcode extracts itself, such as the app name. */
function checkStringCatalog(filePath: string): string[] {
  const catalog: StringCatalog = JSON.parse(readText(filePath));
  return Object.entries(catalog.strings)
    .filter(([, entry]) => entry.extractionState === 'manual')
    .flatMap(([key, entry]) =>
      reportMissing(
        LANGUAGES,
        Object.keys(entry.localizations),
        `${filePath} must translate ${key} into`,
      ),
    );
}

export function checkTranslations(): string[] {
  return [
    ...listNativeFiles(/\.xcstrings$/).flatMap(checkStringCatalog),
    ...LANGUAGES.flatMap(language =>
      reportMissing(
        listAndroidStrings('en'),
        listAndroidStrings(language),
        `values-${language}/strings.xml must define`,
      ),
    ),
    ...listNativeFiles(/(Info\.plist|locale_config\.xml)$/).flatMap(filePath =>
      reportMissing(
        LANGUAGES,
        listMatches(filePath, /[">]([a-z]{2})["<]/g),
        `${filePath} must declare the language`,
      ),
    ),
  ];
}
