import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil';

interface ServiceOptions extends SpawnOptions {
  /** The output that shows that the process has started. */
  readyText: string;
}

/** A long-running program that a test starts, stops and starts again. */
export class ServiceProcess {
  /** stdout and stderr since the last start. */
  output = '';
  private child: ChildProcess;
  private closed: Promise<[exitCode: number | null]>;

  constructor(
    private readonly commandLine: string[],
    private readonly options: ServiceOptions,
  ) {}

  /** Rejects with the exit code and the output when the process exits before it is ready. */
  async start(): Promise<this> {
    const [program, ...programArguments] = this.commandLine;
    let isClosed = false;
    this.output = '';
    this.child = spawn(program, programArguments, this.options);
    await once(this.child, 'spawn');
    this.closed = once(this.child, 'close').finally(() => (isClosed = true));
    for (const stream of [this.child.stdout, this.child.stderr])
      stream.on('data', chunk => (this.output += chunk));

    await waitUntil(() => isClosed || this.output.includes(this.options.readyText)).catch(() =>
      this.stop('SIGKILL'),
    );
    if (isClosed) throw new Error(`Exited with code ${this.child.exitCode}: ${this.output}`);
    return this;
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }

  /** Resolves with the exit code once the process and the children that share its output ended. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.sendSignal(signal);
    const [exitCode] = await this.closed;
    return exitCode;
  }
}
