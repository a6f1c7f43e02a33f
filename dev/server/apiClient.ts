import { accountRoutes, type SignInResult } from '@afterglow/contract/accounts';
import {
  buildRoutePath,
  type ErrorResponse,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@afterglow/contract/core';
import type { Mail } from '../../backend/src/adapters/mail';

/** Calls contract routes from Node, for the sample data, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  /** Rejects with an Error that carries `status` and the fields of the reply's `error`. */
  async call<R extends Route>(route: R, input?: Partial<RouteInput<R>>): Promise<RouteResponse<R>> {
    const {
      params,
      query = {},
      body,
    } = (input ?? {}) as Record<string, Record<string, unknown> | undefined>;
    const url = new URL(buildRoutePath(route, params), this.serverUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: route.method.toUpperCase(),
      headers: { ...this.headers, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const reply = response.status === 204 ? undefined : JSON.parse(await response.text());
    if (response.ok) return reply;

    const { error } = reply as ErrorResponse;
    const description = `${route.method} ${route.path} returned ${response.status} ${error.code}: ${error.message}`;
    throw Object.assign(new Error(description), error, { status: response.status });
  }

  async readLatestEmailCode(email: string): Promise<string> {
    const response = await fetch(`${this.serverUrl}/dev/mail?to=${encodeURIComponent(email)}`);
    const [latestMail] = (await response.json()) as Mail[];
    const code = latestMail?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`The inbox has no sign-in code for ${email}.`);
    return code;
  }

  /** Signs in through the real code flow, reading the code from the dev inbox. */
  async signIn(email: string): Promise<SignInResult> {
    await this.call(accountRoutes.requestCode, { body: { email } });
    const code = await this.readLatestEmailCode(email);
    return this.call(accountRoutes.verifyCode, { body: { email, code } });
  }
}
