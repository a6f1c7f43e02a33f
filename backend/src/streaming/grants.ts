import { createHmac } from 'node:crypto';
import type { IceServer, StreamGrant } from '@afterglow/contract/streaming';
import { jwtVerify, SignJWT } from 'jose';
import { addMilliseconds, type Clock, HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock';
import { ConfigurationError, type Settings } from '../config';
import { AppError } from '../errors';
import type { StreamRole } from '../relay/protocol';
import type { StreamIdentity } from './types';

const TOKEN_LIFETIME_MS = MINUTE_MS;
// coturn checks the expiry when it creates an allocation, and every reconnect gets a new grant.
const TURN_CREDENTIAL_LIFETIME_MS = HOUR_MS;

export const PROTOCOL_BY_ROLE = { publisher: 'whip', viewer: 'whep' } as const;

export class GrantIssuer {
  private readonly signingKey: Uint8Array;

  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    if (settings.TURN_URLS.length > 0 && !settings.TURN_SECRET) {
      throw new ConfigurationError('TURN_SECRET must be set when TURN_URLS is set.');
    }
    this.signingKey = Uint8Array.from(
      createHmac('sha256', settings.SERVER_SECRET).update('stream-token').digest(),
    );
  }

  async issueGrant({ roomId, userId, role }: StreamIdentity): Promise<StreamGrant> {
    const token = await new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setAudience(`${roomId}:${role}`)
      .setExpirationTime(this.getExpirySeconds(TOKEN_LIFETIME_MS))
      .sign(this.signingKey);
    return {
      url: `${this.settings.PUBLIC_URL}/streams/${roomId}/${PROTOCOL_BY_ROLE[role]}`,
      token,
      iceServers: this.createIceServers(userId),
    };
  }

  async verifyToken(
    token: string | undefined,
    roomId: string,
    role: StreamRole,
  ): Promise<StreamIdentity> {
    try {
      const { payload } = await jwtVerify<{ sub: string }>(token ?? '', this.signingKey, {
        algorithms: ['HS256'],
        audience: `${roomId}:${role}`,
        currentDate: this.clock.now(),
      });
      return { roomId, userId: payload.sub, role };
    } catch {
      throw new AppError('invalid_stream_token');
    }
  }

  /** Credentials in the format of coturn's `use-auth-secret`. */
  private createIceServers(userId: string): IceServer[] {
    const { TURN_URLS, TURN_SECRET } = this.settings;
    if (TURN_URLS.length === 0 || !TURN_SECRET) return [];
    const username = `${this.getExpirySeconds(TURN_CREDENTIAL_LIFETIME_MS)}:${userId}`;
    const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
    return [{ urls: TURN_URLS, username, credential }];
  }

  private getExpirySeconds(lifetimeMs: number): number {
    return Math.floor(addMilliseconds(this.clock.now(), lifetimeMs).getTime() / SECOND_MS);
  }
}
