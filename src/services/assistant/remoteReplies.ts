import { useChatStore } from '@/store/chatStore';

import { usageQuery } from '../accountService';
import type { TokenEvent } from '../api/generated';
import { zReplyEvent } from '../api/generated/zod.gen';
import { subscribeToLiveUpdate } from '../liveUpdates';
import { queryClient } from '../queryClient';

import { refreshAssistantQueries } from './conversationService';

function setRemoteTokens(promptId: string, tokens: string[] | undefined): void {
  useChatStore.setState(({ remoteTokens }) => ({
    remoteTokens: { ...remoteTokens, [promptId]: tokens },
  }));
}

function appendToken({ promptId, index, text }: TokenEvent): void {
  const tokens = index === 0 ? [] : useChatStore.getState().remoteTokens[promptId];
  // After a missed token, the screen shows the text that the server has stored.
  setRemoteTokens(promptId, tokens?.length === index ? [...tokens, text] : undefined);
  if (index === 0) void refreshAssistantQueries();
}

async function handleReplyEvent(payload: unknown): Promise<void> {
  const { data: event } = zReplyEvent.safeParse(payload);
  const localTurn = useChatStore
    .getState()
    .localTurns.find((turn) => turn.prompt.id === event?.promptId);
  if (!event || (localTurn && localTurn.reply.status !== 'failed')) return;

  if (event.type === 'token') appendToken(event);
  if (event.type === 'done' || event.type === 'failed') {
    void queryClient.invalidateQueries({ queryKey: usageQuery.queryKey });
    await refreshAssistantQueries();
    setRemoteTokens(event.promptId, undefined);
  }
}

/** Follows the replies to the user's other devices. The returned function clears the chat store. */
export function subscribeToRemoteReplies(): () => void {
  const unsubscribeFunctions = zReplyEvent.options.map((schema) =>
    subscribeToLiveUpdate(schema.shape.type.value, handleReplyEvent),
  );
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    useChatStore.setState(useChatStore.getInitialState());
  };
}
