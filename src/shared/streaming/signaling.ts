import { errorResponseSchema } from '@afterglow/contract/core';
import { type StreamGrant, streamingErrors } from '@afterglow/contract/streaming';
import axios from 'axios';

const OFFER_TIMEOUT_MS = 15_000;
const DELETE_TIMEOUT_MS = 1000;

interface SignaledSession {
  answer: string;
  url: string;
}

export async function postOffer(
  { url, token }: StreamGrant,
  offer: string,
): Promise<SignaledSession> {
  const response = await axios.post<string>(url, offer, {
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/sdp' },
    timeout: OFFER_TIMEOUT_MS,
  });
  return { answer: response.data, url: String(response.headers.location) };
}

/** Never rejects: the relay also drops a session that has gone silent. */
export async function deleteSession(sessionUrl: string): Promise<{ wasReplaced: boolean }> {
  const response = await axios
    .delete(sessionUrl, { timeout: DELETE_TIMEOUT_MS, validateStatus: null })
    .catch(() => undefined);
  return { wasReplaced: response?.status === streamingErrors.stream_replaced.status };
}

export function getSignalingErrorCode(error: unknown): string | undefined {
  if (!axios.isAxiosError(error)) return undefined;
  return errorResponseSchema.safeParse(error.response?.data).data?.error.code;
}
