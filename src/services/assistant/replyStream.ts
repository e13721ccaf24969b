import { fetch } from 'expo/fetch';

import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import { parseErrorResponse, type ApiError } from '../api/apiError';
import { getCredentials, renewAccessToken } from '../api/credentials';
import type { MessageRequest, ReplyEvent, SendMessageData } from '../api/generated';
import { client } from '../api/generated/client.gen';
import { zReplyEvent } from '../api/generated/zod.gen';

const MESSAGES_PATH: SendMessageData['url'] = '/assistant/messages';
const DATA_PREFIX = 'data: ';

async function postMessage(request: MessageRequest, signal: AbortSignal) {
  const sendWithToken = (accessToken: string) =>
    fetch(`${client.getConfig().baseURL}${MESSAGES_PATH}`, {
      method: 'POST',
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(request),
      signal,
    });

  const accessToken = getCredentials()?.accessToken ?? '';
  const response = await sendWithToken(accessToken);
  const renewedToken = response.status === 401 && (await renewAccessToken(accessToken));
  return renewedToken ? sendWithToken(renewedToken) : response;
}

/** Calls `onEvent` for each event until the `done` or `failed` event. Rejects if neither comes. */
async function readEvents(
  body: ReadableStream<Uint8Array>,
  onEvent: (event: ReplyEvent) => void,
): Promise<void> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let incompleteLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (incompleteLine + decoder.decode(chunk.value, { stream: true })).split('\n');
    incompleteLine = lines.pop() ?? '';
    for (const line of lines.filter((item) => item.startsWith(DATA_PREFIX))) {
      // An event type from a later server version does not parse and is skipped.
      const { data: event } = zReplyEvent.safeParse(JSON.parse(line.slice(DATA_PREFIX.length)));
      if (event) onEvent(event);
      if (event?.type === 'done' || event?.type === 'failed') return;
    }
  }
  throw new Error('reply stream ended without a done or failed event');
}

/** Streams the reply to `request`. Resolves with the error that interrupted it, or null. */
export async function streamReply(
  request: MessageRequest,
  onEvent: (event: ReplyEvent) => void,
): Promise<ApiError | null> {
  const controller = new AbortController();
  const startIdleTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const response = await postMessage(request, controller.signal);
    if (!response.ok || !response.body) {
      return parseErrorResponse(response.status, await response.json().catch(() => null));
    }
    await readEvents(response.body, (event) => {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      onEvent(event);
    });
    return null;
  } catch {
    return { status: null, code: controller.signal.aborted ? 'timeout' : 'network_error' };
  } finally {
    clearTimeout(idleTimer);
  }
}
