import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/styles';
import type { ChatTurn, Prompt } from '@/utils/assistant/turns';

import { TurnView } from './TurnView';

interface TurnListProps {
  /** In chronological order. */
  turns: ChatTurn[];
  canSend: boolean;
  isLoadingEarlier: boolean;
  onLoadEarlier: () => void;
  onSend: (text: string) => void;
  onRetry: (prompt: Prompt) => void;
}

export function TurnList({
  turns,
  canSend,
  isLoadingEarlier,
  onLoadEarlier,
  onSend,
  onRetry,
}: TurnListProps) {
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ChatTurn>>(null);
  const newestFirstTurns = useMemo(() => [...turns].reverse(), [turns]);
  const latestId = newestFirstTurns[0]?.prompt.id;
  const [listHeight, setListHeight] = useState(0);
  const [latestTurnHeight, setLatestTurnHeight] = useState(0);
  const [draggedTurnId, setDraggedTurnId] = useState<string>();

  // Keeps the start of a reply that is taller than the list in view, until the user scrolls.
  useEffect(() => {
    if (draggedTurnId === latestId || listHeight === 0) return;
    const offset = Math.max(latestTurnHeight - listHeight, 0);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [draggedTurnId, latestId, latestTurnHeight, listHeight]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirstTurns}
      keyExtractor={(turn) => turn.prompt.id}
      initialNumToRender={4}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      onScrollBeginDrag={() => setDraggedTurnId(latestId)}
      onEndReached={onLoadEarlier}
      ListFooterComponent={
        isLoadingEarlier ? <ActivityIndicator color={colors.primary} /> : undefined
      }
      renderItem={({ item: turn, index }) => (
        <View
          onLayout={(event) => index === 0 && setLatestTurnHeight(event.nativeEvent.layout.height)}
        >
          <TurnView
            {...turn}
            isLatest={index === 0}
            canSend={canSend}
            onSend={onSend}
            onRetry={onRetry}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
});
