/** Checks the native projects without an SDK. It type-checks no native code. */
import { checkAndroidResources } from './native/androidResources';
import { checkAutolinking, checkCodegen } from './native/reactNativeCli';
import {
  checkBuildSettings,
  checkColors,
  checkSnapshotFields,
  checkTranslations,
} from './native/sharedValues';
import { checkSourceSyntax, checkXmlSyntax } from './native/syntax';
import { checkXcodeProject } from './native/xcodeProject';

/** Each check returns one message per problem. */
const CHECKS: (() => string[])[] = [
  checkCodegen,
  checkAutolinking,
  checkSourceSyntax,
  checkXmlSyntax,
  checkXcodeProject,
  checkAndroidResources,
  checkBuildSettings,
  checkSnapshotFields,
  checkColors,
  checkTranslations,
];

for (const runCheck of CHECKS) {
  const problems = runCheck();
  console.info(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${runCheck.name}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
