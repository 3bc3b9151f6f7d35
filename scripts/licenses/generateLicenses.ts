/** Writes the licence notices that the About screen shows. */
import { buildGraph, loadConfig } from 'metro';
import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { readFileNotices, readPackageNotice } from './notices';

const OUTPUT_PATH = 'src/screens/About/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

/** The dependency tree would also list the build tools of react-native. */
async function listBundledPackages(platform: string): Promise<string[]> {
  const graph = await buildGraph(await loadConfig(), {
    entries: [path.resolve('index.js')],
    platform,
  });
  return [...graph.dependencies.keys()].flatMap(
    modulePath =>
      path.relative('.', modulePath).match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
}

async function generateLicenses(): Promise<void> {
  const directories = new Set([
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...(await listBundledPackages('android')),
    ...(await listBundledPackages('ios')),
  ]);
  const packageNotices = [...directories]
    .map(readPackageNotice)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const notices = [...readFileNotices(), ...packageNotices];
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
  console.info(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
}

generateLicenses();
