import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { getCredentials } from './api/credentials';
import { getAccount } from './api/generated';

type LiveUpdateListener = (payload: unknown) => void;

const REJECTED_CONNECTION_RETRY_MS = 5_000;

const subscriptions = new Set<{ event: string; listener: LiveUpdateListener }>();

/** Calls `listener` for each Socket.IO `event`. Returns the unsubscribe function. */
export function subscribeToLiveUpdate(event: string, listener: LiveUpdateListener): () => void {
  const subscription = { event, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

/** Keeps a Socket.IO connection while the app is online and in the foreground. */
export function startLiveUpdates(apiBaseUrl: string): () => void {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io(apiBaseUrl, {
    autoConnect: false,
    // WebSocket only, so that several server instances need no sticky sessions.
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getCredentials()?.accessToken }),
  });

  function updateConnection(): void {
    if (!isStopped && onlineManager.isOnline() && focusManager.isFocused()) socket.connect();
    else socket.disconnect();
  }

  async function reauthenticate(): Promise<void> {
    socket.disconnect();
    // Any authenticated call renews an expired access token, or ends a revoked login.
    await getAccount().catch(() => undefined);
    updateConnection();
  }

  socket.onAny((event: string, payload: unknown) => {
    for (const subscription of subscriptions) {
      if (subscription.event === event) subscription.listener(payload);
    }
  });
  socket.on('reauthenticate', reauthenticate);
  socket.on('connect_error', () => {
    // Socket.IO retries network failures itself, but not a connection that the server refused.
    if (!socket.active) retryTimer = setTimeout(reauthenticate, REJECTED_CONNECTION_RETRY_MS);
  });

  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    updateConnection();
  };
}
