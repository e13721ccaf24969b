import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo, useState } from 'react';

import { toApiError } from '@/services/api/apiError';
import { sendPrompt } from '@/services/assistant/chatService';
import {
  createConversationQuery,
  createMessagesQuery,
} from '@/services/assistant/conversationService';
import { useChatStore } from '@/store/chatStore';
import { buildTurns, type Prompt } from '@/utils/assistant/turns';

type PromptContent = Omit<Prompt, 'id' | 'conversationId'>;

/** Resumes `existingId`. Without it, the first message creates a conversation in `projectId`. */
export function useChat(existingId: string | undefined, projectId: string | undefined) {
  const [conversationId] = useState(() => existingId ?? randomUUID());
  const { data: conversation, error } = useQuery({
    ...createConversationQuery(conversationId),
    enabled: ({ state }) => existingId !== undefined || state.data !== undefined,
  });
  const isStored = existingId !== undefined || conversation !== undefined;
  const messagesQuery = useInfiniteQuery({
    ...createMessagesQuery(conversationId),
    enabled: isStored,
  });
  const pages = messagesQuery.data?.pages;
  const { localTurns, remoteTokens } = useChatStore();

  const turns = useMemo(
    () =>
      buildTurns(
        [...(pages ?? [])].reverse().flatMap((page) => page.items),
        localTurns.filter((turn) => turn.prompt.conversationId === conversationId),
        remoteTokens,
      ),
    [conversationId, localTurns, pages, remoteTokens],
  );

  const submitPrompt = useCallback(
    (prompt: Prompt) => void sendPrompt(prompt, isStored ? undefined : { projectId }),
    [isStored, projectId],
  );
  const sendMessage = useCallback(
    (content: PromptContent) => submitPrompt({ ...content, id: randomUUID(), conversationId }),
    [conversationId, submitPrompt],
  );

  return {
    conversation,
    isDeleted: toApiError(error).code === 'not_found',
    isHistoryMissing: existingId !== undefined && pages === undefined,
    isReplying: turns.some((turn) => turn.reply.status === 'streaming'),
    messagesQuery,
    turns,
    sendMessage,
    retryPrompt: submitPrompt,
  };
}
