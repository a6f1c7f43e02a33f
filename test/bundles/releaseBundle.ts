import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createMentionPattern, createTagPattern } from '@afterglow/contract/text';
import {
  compileWithHermes,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  runReactNativeCli,
  type Platform,
} from './commands';

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|bench|console|backend|contract\/test|node_modules\/react-native-web)\//;

function getBundlePath(platform: Platform): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

/** Like Gradle and Xcode, this leaves minifying to hermesc. */
export async function buildBundle(platform: Platform): Promise<string> {
  const bundlePath = getBundlePath(platform);
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return `${formatFileSize(bundlePath)} of JavaScript`;
}

export async function compileBundle(platform: Platform): Promise<string> {
  return `${formatFileSize(await compileWithHermes(getBundlePath(platform)))} of bytecode`;
}

export function checkBundleSources(platform: Platform): string {
  const sourceMap = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  const sources: string[] = sourceMap.sources.map((source: string) =>
    path.relative(ROOT_DIRECTORY, source),
  );
  assert.ok(sources.includes('src/native/nativeDevice.ts'), 'The native Device is missing.');
  assert.deepEqual(
    sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual(
    sources
      .filter(source => /\/zod\/.*\/locales\//.test(source))
      .map(source => path.basename(source)),
    ['en.js'],
  );
  assert.ok(!sources.includes('node_modules/date-fns/index.js'), 'All of date-fns is bundled.');
  return `${sources.length} modules`;
}

export function checkBundleStyles(platform: Platform): void {
  // The colon matches the compiled rule, and not a className that merely names it.
  const hasRule = /["']flex-1["']: ?\{/.test(readFileSync(getBundlePath(platform), 'utf8'));
  assert.ok(hasRule, 'The bundle has no compiled rule for the class flex-1.');
}

/** hermesc validates only literals, so patterns built with `new RegExp` are written out as such. */
export async function compileRuntimePatterns(): Promise<void> {
  const sourcePath = path.join(OUTPUT_DIRECTORY, 'patterns.bundle');
  writeFileSync(sourcePath, `print(${createTagPattern()}, ${createMentionPattern()});`);
  await compileWithHermes(sourcePath);
}
