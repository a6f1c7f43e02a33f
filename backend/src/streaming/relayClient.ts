import type { CommandInput, CommandName, CommandResults } from '../relay/protocol';

const REQUEST_TIMEOUT_MS = 3000;

/** The relay did not answer. `isStopped` means that nothing listens, so it holds no session. */
export class RelayUnreachableError extends Error {
  readonly isStopped: boolean;

  constructor(relayUrl: string, cause: unknown) {
    super(`The relay at ${relayUrl} is unreachable.`, { cause });
    this.isStopped = (cause as { cause?: { code?: string } }).cause?.code === 'ECONNREFUSED';
  }
}

export class RelayClient {
  constructor(private readonly secret: string) {}

  async sendCommand<Name extends CommandName>(
    relayUrl: string,
    name: Name,
    input: CommandInput<Name>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<CommandResults[Name]> {
    const response = await fetch(`${relayUrl}/commands/${name}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${this.secret}` },
      body: JSON.stringify(input),
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: unknown) => {
      throw new RelayUnreachableError(relayUrl, error);
    });
    if (!response.ok) {
      throw new Error(
        `The relay at ${relayUrl} answered ${name} with ${response.status}: ${await response.text()}`,
      );
    }
    return (await response.json()) as CommandResults[Name];
  }
}
