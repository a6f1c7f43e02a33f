import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, PLATFORMS, ROOT_DIRECTORY, runReactNativeCli } from './commands';

function readPackageJson(directory: string) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function listNativePackages() {
  return Object.keys(readPackageJson(ROOT_DIRECTORY).dependencies)
    .map(name => path.join(ROOT_DIRECTORY, 'node_modules', name))
    .filter(directory => existsSync(path.join(directory, 'android/src')))
    .map(readPackageJson);
}

export async function checkAutolinking(): Promise<string> {
  const { project, dependencies } = JSON.parse(await runReactNativeCli(['config']));
  assert.equal(project.android.applicationId, 'app.afterglow.mobile');
  assert.match(project.ios.xcodeProject.name, /^Afterglow\./);

  const nativePackages = listNativePackages();
  for (const { name } of nativePackages) {
    for (const platform of PLATFORMS) {
      assert.ok(dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}.`);
    }
  }
  return `${nativePackages.length} libraries`;
}

export async function checkCodegen(): Promise<string> {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  await runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', outputPath]);

  const generatedPaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  const specNames = listNativePackages().flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);
  for (const specName of specNames) {
    const isGenerated = generatedPaths.some(generatedPath => generatedPath.includes(specName));
    assert.ok(isGenerated, `Codegen wrote no file for ${specName}.`);
  }
  return `${specNames.length} specs`;
}
