/** Builds the release bundle of each platform and compiles it with hermesc. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test'];
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sourceMap.sources.map(source =>
    path.relative('.', source),
  );
  if (!modulePaths.includes(path.join('src', 'App.tsx'))) {
    throw new Error(`${bundlePath}.map must list src/App.tsx in its sources`);
  }
  const developmentModules = modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${developmentModules.join(', ')}`,
    );
  }
}

function compileBundle(bundlePath: string): void {
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hashpenny-'));
try {
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    buildBundle(platform, bundlePath);
    assertNoDevelopmentModules(bundlePath);
    compileBundle(bundlePath);
    const byteCount = fs.statSync(`${bundlePath}.hbc`).size;
    console.info(`${platform}: ${byteCount} bytes of Hermes bytecode`);
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
