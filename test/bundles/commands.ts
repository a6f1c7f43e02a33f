import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

async function runCommand(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { cwd: ROOT_DIRECTORY });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

/** Compiles with the flags of a release build, and returns the bytecode's path. */
export async function compileWithHermes(sourcePath: string): Promise<string> {
  const bytecodePath = `${sourcePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
  await runCommand(compilerPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, sourcePath]);
  return bytecodePath;
}
