import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { codegenConfig, dependencies } from '../../package.json';
import { KOTLIN_DIRECTORY, listMatches, reportMissing } from './files';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

/** Unlike Gradle, the CLI ignores `codegenConfig.android.javaPackageName`. */
const JAVA_SPEC_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const OBJC_SPEC_PATH =
  'build/generated/ios/ReactCodegen/HashpennySpec/HashpennySpec.h';
const OBJC_MODULE_PATH = 'ios/Hashpenny/RCTNativeHashpenny.mm';

function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    encoding: 'utf8',
  });
}

function listObjcSignatures(filePath: string): string[] {
  return listMatches(filePath, /^- (\([^;{]+)[;{]/gm)
    .map(signature => signature.trim().replace(/\s+/g, ' '))
    .filter(signature => !signature.includes('setEventEmitterCallback'));
}

function checkKotlinModule(
  outputDirectory: string,
  specFileName: string,
): string[] {
  const moduleName = path.parse(specFileName).name;
  const javaSpecPath = `${outputDirectory}/${JAVA_SPEC_DIRECTORY}/${moduleName}Spec.java`;
  const modulePath = `${KOTLIN_DIRECTORY}/${moduleName}Module.kt`;
  return reportMissing(
    listMatches(javaSpecPath, /public abstract \w+ (\w+)\(/g),
    listMatches(modulePath, /override fun (\w+)\(/g),
    `${modulePath} must implement`,
  );
}

/** Generates the modules' specs and compares the implementations with them. */
export function checkCodegen(): string[] {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hashpenny-'));
  try {
    runReactNativeCli('codegen', `--outputPath=${outputDirectory}`);
    return [
      ...fs
        .readdirSync(codegenConfig.jsSrcsDir)
        .flatMap(fileName => checkKotlinModule(outputDirectory, fileName)),
      ...reportMissing(
        listObjcSignatures(path.join(outputDirectory, OBJC_SPEC_PATH)),
        listObjcSignatures(OBJC_MODULE_PATH),
        `${OBJC_MODULE_PATH} must implement`,
      ),
    ];
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/** Every dependency with native code must link on both platforms. */
export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
  const nativePackages = Object.keys(dependencies).filter(name =>
    fs.existsSync(`node_modules/${name}/android`),
  );
  return ['android', 'ios'].flatMap(platform =>
    nativePackages
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`),
  );
}
