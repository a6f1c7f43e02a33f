import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file is at the top of src/, and its built chunk is at the top of dist/.
const MODULE_EXTENSION = extname(fileURLToPath(import.meta.url));

export function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

/** Starts `src/<entryName>.entry.ts`, or its built file, as a child process with an IPC channel. */
export function forkEntryPoint(entryName: string, options: ForkOptions = {}): ChildProcess {
  const entryUrl = new URL(`./${entryName}.entry${MODULE_EXTENSION}`, import.meta.url);
  const loaderArguments = MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];
  return fork(fileURLToPath(entryUrl), {
    ...options,
    execArgv: [...loaderArguments, ...(options.execArgv ?? [])],
  });
}
