import { createApiClient, type ApiClient, type ApiClientOptions, type CallApi } from './apiClient';

let appClient: ApiClient | undefined;

function getAppClient(): ApiClient {
  if (!appClient) throw new Error('configureApi() must run before the first request.');
  return appClient;
}

export function configureApi(options: ApiClientOptions): void {
  appClient = createApiClient(options);
}

export const callApi: CallApi = (route, ...callArguments) =>
  getAppClient().callApi(route, ...callArguments);

export function getServerUrl(): string {
  return getAppClient().serverUrl;
}

/** Makes a root-relative URL from the server absolute. Other URLs are returned unchanged. */
export function resolveServerUrl(url: string): string {
  return url.startsWith('/') ? `${getServerUrl()}${url}` : url;
}

/** For transfers that bypass `callApi`, such as upload chunks. */
export function getAuthorizationHeaders(): Record<string, string> {
  return getAppClient().getAuthorizationHeaders();
}
