import fs from 'node:fs';
import path from 'node:path';

export const ANDROID_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/com/hashpenny`;

const SOURCE_DIRECTORIES = [
  ANDROID_DIRECTORY,
  'ios/Hashpenny',
  'ios/HashpennyWidget',
  'ios/Shared',
];

/** Lists the native source files whose path matches `pattern`. */
export function listNativeFiles(pattern: RegExp): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map(name => path.join(directory, name)),
  ).filter(filePath => pattern.test(filePath));
}

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of every match of `pattern` in the file. */
export function listMatches(filePath: string, pattern: RegExp): string[] {
  return Array.from(readText(filePath).matchAll(pattern), match => match[1]);
}

/** Returns a problem for each of `expectedValues` that `actualValues` lacks. */
export function reportMissing(
  expectedValues: string[],
  actualValues: string[],
  messagePrefix: string,
): string[] {
  return expectedValues
    .filter(value => !actualValues.includes(value))
    .map(value => `${messagePrefix} ${value}`);
}
