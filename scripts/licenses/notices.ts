import fs from 'node:fs';
import path from 'node:path';

export interface LicenseNotice {
  name: string;
  /** Null unless `sourcePath` is an npm package. */
  version: string | null;
  license: string;
  /** The package directory or licence file, relative to the project root. */
  sourcePath: string;
  text: string;
}

interface PackageManifest {
  name: string;
  version: string;
  license: string;
}

const ASSETS = [
  {
    name: 'Commissioner',
    license: 'OFL-1.1',
    sourcePath: 'assets/fonts/OFL.txt',
  },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    sourcePath: 'assets/licenses/material-design-icons.txt',
  },
  {
    name: 'Unicode CLDR',
    license: 'Unicode-3.0',
    sourcePath: 'assets/licenses/unicode-cldr.txt',
  },
];

/** Linked by Gradle or CocoaPods. Libraries with the same licence share a file. */
const NATIVE_LIBRARIES = [
  {
    name: 'Hermes, Yoga, Fresco, …',
    license: 'MIT',
    sourcePath: 'assets/licenses/native-mit.txt',
  },
  {
    name: 'OkHttp, AndroidX, Kotlin, …',
    license: 'Apache-2.0',
    sourcePath: 'assets/licenses/native-apache.txt',
  },
  {
    name: 'glog, double-conversion, …',
    license: 'BSD-3-Clause',
    sourcePath: 'assets/licenses/native-bsd.txt',
  },
  {
    name: 'Boost',
    license: 'BSL-1.0',
    sourcePath: 'assets/licenses/boost.txt',
  },
  {
    name: 'minizip-ng',
    license: 'Zlib',
    sourcePath: 'assets/licenses/minizip-ng.txt',
  },
  {
    name: 'Public Suffix List',
    license: 'MPL-2.0',
    sourcePath: 'assets/licenses/public-suffix-list.txt',
  },
];

/** Joins the hard-wrapped lines of each paragraph, for a narrow screen. */
function readParagraphs(filePath: string): string {
  return fs
    .readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

export function readFileNotices(): LicenseNotice[] {
  return [...ASSETS, ...NATIVE_LIBRARIES].map(notice => ({
    ...notice,
    version: null,
    text: readParagraphs(notice.sourcePath),
  }));
}

export function readPackageNotice(directory: string): LicenseNotice {
  const { name, version, license }: PackageManifest = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `https://spdx.org/licenses/${license}.html`;
  return { name, version, license, sourcePath: directory, text };
}
