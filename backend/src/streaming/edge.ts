import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

const API_TIMEOUT_MS = 3000;
const PATH_POLL_INTERVAL_MS = 20;
// The first viewer of a path waits while the edge connects to the relay.
const OFFER_TIMEOUT_MS = 8000;
const SINGLE_PAGE_QUERY = 'itemsPerPage=1000000';

const sessionListSchema = z.object({
  itemCount: z.number(),
  items: z.array(z.object({ id: z.string(), path: z.string(), query: z.string() })),
});
const pathListSchema = z.object({ items: z.array(z.object({ name: z.string() })) });

export interface EdgeSource {
  roomId: string;
  videoSourceId: string;
  relayUrl: string;
  token: string;
}

function getPathName(roomId: string, videoSourceId: string): string {
  return `${roomId}_${videoSourceId}`;
}

function isPathOfRoom(pathName: string, roomId: string): boolean {
  return pathName.startsWith(getPathName(roomId, ''));
}

/** One MediaMTX server. Only servers hold its credentials, so viewers pass the same checks. */
export class Edge {
  readonly origin: string;
  private readonly apiOrigin: string;
  private readonly authorization: string;

  constructor(edgeUrl: string, apiPort: number) {
    const { origin, protocol, hostname, username, password } = new URL(edgeUrl);
    const credentials = decodeURIComponent(`${username}:${password}`);
    this.origin = origin;
    this.apiOrigin = `${protocol}//${hostname}:${apiPort}`;
    this.authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;
  }

  async countViewers(): Promise<number> {
    return sessionListSchema.parse(await this.callApi('GET', 'webrtcsessions/list?itemsPerPage=1'))
      .itemCount;
  }

  async openSession(
    source: EdgeSource,
    userId: string,
    offer: string,
  ): Promise<{ sessionSecret: string; answer: string }> {
    const pathName = await this.ensurePath(source);
    const response = await fetch(`${this.origin}/${pathName}/whep?user=${userId}`, {
      method: 'POST',
      headers: { Authorization: this.authorization, 'Content-Type': 'application/sdp' },
      // Without candidates the edge sends nothing to an address that a viewer merely names.
      body: offer.replace(/^a=(end-of-)?candidate.*(\r?\n|$)/gm, ''),
      signal: AbortSignal.timeout(OFFER_TIMEOUT_MS),
    });
    const answer = await response.text();
    const sessionSecret = /\/whep\/([\w-]+)/.exec(response.headers.get('Location') ?? '')?.[1];
    if (!sessionSecret)
      throw new Error(`The edge answered the offer with ${response.status}: ${answer}`);
    return { sessionSecret, answer };
  }

  async closeSession(roomId: string, videoSourceId: string, sessionSecret: string): Promise<void> {
    await this.sendRequest(
      'DELETE',
      `${this.origin}/${getPathName(roomId, videoSourceId)}/whep/${sessionSecret}`,
    );
  }

  async removeUser(roomId: string, userId: string): Promise<void> {
    const { items } = sessionListSchema.parse(
      await this.callApi('GET', `webrtcsessions/list?${SINGLE_PAGE_QUERY}`),
    );
    const sessions = items.filter(
      ({ path, query }) => isPathOfRoom(path, roomId) && query === `user=${userId}`,
    );
    await Promise.all(sessions.map(({ id }) => this.callApi('POST', `webrtcsessions/kick/${id}`)));
  }

  /** Disconnects the room's viewers, except those of `keptVideoSourceId`. */
  async removePaths(roomId: string, keptVideoSourceId = ''): Promise<void> {
    const pathNames = (await this.listPathNames()).filter(
      name => isPathOfRoom(name, roomId) && name !== getPathName(roomId, keptVideoSourceId),
    );
    await Promise.all(pathNames.map(name => this.callApi('DELETE', `config/paths/delete/${name}`)));
  }

  private async listPathNames(): Promise<string[]> {
    const { items } = pathListSchema.parse(
      await this.callApi('GET', `config/paths/list?${SINGLE_PAGE_QUERY}`),
    );
    return items.map(({ name }) => name);
  }

  private async ensurePath({
    roomId,
    videoSourceId,
    relayUrl,
    token,
  }: EdgeSource): Promise<string> {
    const pathName = getPathName(roomId, videoSourceId);
    const isRunning = async () =>
      (await this.callApi('GET', `paths/get/${pathName}`)) !== undefined;
    if (await isRunning()) return pathName;

    // `replace` also creates, and leaves the path running if another server was first.
    await this.callApi('POST', `config/paths/replace/${pathName}`, {
      source: `${relayUrl.replace(/^http/, 'whep')}/rooms/${roomId}/whep`,
      sourceOnDemand: true,
      whepBearerToken: token,
    });
    // MediaMTX applies a configuration change after it has replied.
    const deadlineMs = performance.now() + API_TIMEOUT_MS;
    while (!(await isRunning()) && performance.now() < deadlineMs)
      await sleep(PATH_POLL_INTERVAL_MS);
    return pathName;
  }

  /** Resolves with undefined for 404. */
  private async callApi(method: string, path: string, body?: object): Promise<unknown> {
    const text = await this.sendRequest(method, `${this.apiOrigin}/v3/${path}`, body);
    return text ? JSON.parse(text) : undefined;
  }

  private async sendRequest(
    method: string,
    url: string,
    body?: object,
  ): Promise<string | undefined> {
    const response = await fetch(url, {
      method,
      headers: { Authorization: this.authorization },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(API_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.status === 404) return undefined;
    if (!response.ok)
      throw new Error(
        `The edge at ${this.origin} answered ${method} with ${response.status}: ${text}`,
      );
    return text;
  }
}
