import type { Writable } from 'node:stream';

const corkedStreams: Writable[] = [];

function uncorkStreams(): void {
  for (const stream of corkedStreams.splice(0)) stream.uncork();
}

/** Everything written to `stream` until the next tick then shares one system call. */
export function corkUntilNextTick(stream: Writable): void {
  if (stream.writableCorked > 0) return;
  if (corkedStreams.length === 0) process.nextTick(uncorkStreams);
  corkedStreams.push(stream);
  stream.cork();
}
