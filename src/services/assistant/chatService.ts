import { useChatStore } from '@/store/chatStore';
import { applyReplyEvent, EMPTY_REPLY, type Prompt, type Reply } from '@/utils/assistant/turns';

import { usageQuery } from '../accountService';
import { toApiError, type ApiError } from '../api/apiError';
import { queryClient } from '../queryClient';

import {
  addConversation,
  createMessagesQuery,
  refreshAssistantQueries,
} from './conversationService';
import { streamReply } from './replyStream';

function storeLocalTurn(prompt: Prompt, reply: Reply): void {
  const turns = new Map(useChatStore.getState().localTurns.map((turn) => [turn.prompt.id, turn]));
  useChatStore.setState({ localTurns: [...turns.set(prompt.id, { prompt, reply }).values()] });
}

/** A failed turn stays, because only this phone knows its cause and all of its partial text. */
function removeLocalTurnIfStored({ id, conversationId }: Prompt): void {
  const pages = queryClient.getQueryData(createMessagesQuery(conversationId).queryKey)?.pages ?? [];
  const reply = pages.flatMap((page) => page.items).find((message) => message.promptId === id);
  if (reply?.status !== 'done') return;
  useChatStore.setState(({ localTurns }) => ({
    localTurns: localTurns.filter((turn) => turn.prompt.id !== id),
  }));
}

function updateUsage(error: ApiError | null): void {
  const resetAt = error?.resetAt;
  if (!resetAt) {
    void queryClient.invalidateQueries({ queryKey: usageQuery.queryKey });
    return;
  }
  queryClient.setQueryData(
    usageQuery.queryKey,
    (usage) =>
      usage && {
        ...usage,
        assistantMessages: { ...usage.assistantMessages, remainingCount: 0, resetAt },
      },
  );
}

/**
 * Sends or retries `prompt` and writes its reply to the chat store, so that the reply continues
 * after the chat screen closes. With `newConversation`, creates the conversation first.
 */
export async function sendPrompt(
  prompt: Prompt,
  newConversation?: { projectId?: string },
): Promise<void> {
  let reply = EMPTY_REPLY;
  storeLocalTurn(prompt, reply);

  async function requestReply(): Promise<ApiError | null> {
    if (newConversation) await addConversation(prompt.conversationId, newConversation.projectId);
    return streamReply(prompt, (event) => {
      reply = applyReplyEvent(reply, event);
      storeLocalTurn(prompt, reply);
    });
  }

  const error = await requestReply().catch(toApiError);
  if (error) storeLocalTurn(prompt, { ...reply, status: 'failed', errorCode: error.code });
  updateUsage(error);
  await refreshAssistantQueries();
  removeLocalTurnIfStored(prompt);
}
