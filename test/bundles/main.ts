import { mkdirSync, rmSync } from 'node:fs';
import { OUTPUT_DIRECTORY, PLATFORMS } from './commands';
import { checkAutolinking, checkCodegen } from './nativeLinking';
import {
  buildBundle,
  checkBundleSources,
  checkBundleStyles,
  compileBundle,
  compileRuntimePatterns,
} from './releaseBundle';

let passedCount = 0;
let failedCount = 0;

async function runCheck(name: string, check: () => unknown): Promise<boolean> {
  try {
    const summary = await check();
    console.log(`PASS ${name}${summary ? ` (${summary})` : ''}`);
    passedCount += 1;
    return true;
  } catch (error) {
    console.error(`FAIL ${name}\n`, error);
    failedCount += 1;
    return false;
  }
}

async function checkReleaseBundles(): Promise<void> {
  const compilations = [];
  // Loading Metro's configuration empties NativeWind's output, so one Metro runs at a time.
  for (const platform of PLATFORMS) {
    const isBuilt = await runCheck(`${platform}: Metro bundles`, () => buildBundle(platform));
    if (!isBuilt) continue;
    compilations.push(runCheck(`${platform}: hermesc compiles`, () => compileBundle(platform)));
    await runCheck(`${platform}: holds only release code`, () => checkBundleSources(platform));
    await runCheck(`${platform}: holds NativeWind's styles`, () => checkBundleStyles(platform));
  }
  await Promise.all(compilations);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

await Promise.all([
  runCheck('autolinking finds every native library on both platforms', checkAutolinking),
  runCheck('codegen generates every native spec', checkCodegen),
  runCheck('Hermes accepts the tag and mention patterns', compileRuntimePatterns),
  checkReleaseBundles(),
]);

console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
