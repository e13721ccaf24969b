import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common';
import { Screen, screenStyles, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useChat } from '@/hooks/assistant/useChat';
import { useMessageQuota } from '@/hooks/assistant/useMessageQuota';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import {
  projectsQuery,
  removeConversation,
  saveConversationTitle,
} from '@/services/assistant/conversationService';

import { ChatSkeleton } from './ChatSkeleton';
import { ChatSuggestions } from './ChatSuggestions';
import { Composer } from './Composer';
import { DeletedScreen } from './DeletedScreen';
import { MessageLimitBanner } from './MessageLimitBanner';
import { OptionsMenu } from './OptionsMenu';
import { TurnList } from './TurnList';

const EXPLANATION_PROMPT = 'Explain this question and my answer.';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { conversationId, projectId, question } = route.params;
  const chat = useChat(conversationId, projectId);
  const { conversation, messagesQuery, turns, sendMessage } = chat;
  const { data: projects } = useQuery(projectsQuery);
  const project = projects?.find(({ id }) => id === (conversation?.projectId ?? projectId));
  const isOnline = useIsOnline();
  const { summary: quotaSummary, limitResetAt } = useMessageQuota();
  const isAvailable = isOnline && !limitResetAt;
  const canSend = isAvailable && !chat.isReplying && !chat.isHistoryMissing;
  const sendText = useCallback((text: string) => sendMessage({ text }), [sendMessage]);
  const [draft, setDraft] = useState('');
  const { discardDialog, allowNavigation } = useDiscardGuard(
    draft.trim() !== '' && !chat.isDeleted,
  );

  const hasSentQuestion = useRef(false);
  useEffect(() => {
    if (!question || !canSend || hasSentQuestion.current) return;
    hasSentQuestion.current = true;
    sendMessage({ ...question, text: EXPLANATION_PROMPT });
  }, [canSend, question, sendMessage]);

  if (chat.isDeleted) return <DeletedScreen kind="conversation" />;

  function closeChat() {
    allowNavigation();
    navigation.goBack();
  }

  function renderEmptyChat() {
    if (chat.isHistoryMissing) {
      return <QueryFallback query={messagesQuery} skeleton={<ChatSkeleton />} />;
    }
    if (!question) return <ChatSuggestions canSend={canSend} onSend={sendText} />;
    if (isAvailable) return <ChatSkeleton />;
    return (
      <EmptyState
        icon="time-outline"
        title="Your question is waiting"
        message="It’s sent from this screen as soon as the assistant is available again."
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={conversation?.title ?? (conversationId ? 'Conversation' : 'New conversation')}
          subtitle={[quotaSummary, project?.name].filter(Boolean).join(' · ')}
          actions={
            conversation && (
              <OptionsMenu
                kind="conversation"
                name={conversation.title}
                onRename={(title) => saveConversationTitle(conversation.id, title)}
                onDelete={() => removeConversation(conversation.id, conversation.projectId)}
                onDeleted={closeChat}
              />
            )
          }
        />
      }
      footer={
        <>
          <OfflineBanner detail="The assistant needs a connection." />
          {isOnline && limitResetAt ? <MessageLimitBanner resetAt={limitResetAt} /> : null}
          <Composer
            draft={draft}
            onChangeDraft={setDraft}
            placeholder={turns.length > 0 ? 'Ask a follow-up' : 'Ask a question'}
            isEditable={isAvailable}
            canSend={canSend}
            onSend={sendText}
          />
        </>
      }
    >
      {turns.length > 0 && !chat.isHistoryMissing ? (
        <TurnList
          turns={turns}
          canSend={canSend}
          isLoadingEarlier={messagesQuery.isFetchingNextPage}
          onLoadEarlier={() =>
            messagesQuery.hasNextPage && messagesQuery.fetchNextPage({ cancelRefetch: false })
          }
          onSend={sendText}
          onRetry={chat.retryPrompt}
        />
      ) : (
        <ScrollView
          contentContainerStyle={screenStyles.content}
          keyboardShouldPersistTaps="handled"
        >
          {renderEmptyChat()}
        </ScrollView>
      )}
      {discardDialog}
    </Screen>
  );
}
