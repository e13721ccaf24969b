import { useQuery } from '@tanstack/react-query';
import { FlatList, StyleSheet } from 'react-native';

import { Button, EmptyState, ListGroupItem, ListRow } from '@/components/common';
import { Screen, screenStyles, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ScreenProps } from '@/navigation/routes';
import { toApiError } from '@/services/api/apiError';
import {
  createConversationListQuery,
  projectsQuery,
  refreshAssistantQueries,
  removeProject,
  saveProjectName,
} from '@/services/assistant/conversationService';
import { spacing } from '@/styles';
import { formatTimeAgo } from '@/utils/dates';
import { pluralize } from '@/utils/pluralize';

import { DeletedScreen } from './DeletedScreen';
import { OptionsMenu } from './OptionsMenu';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const { projectId } = route.params;
  const project = useQuery(projectsQuery).data?.find(({ id }) => id === projectId);
  const query = useQuery(createConversationListQuery(projectId));
  const refreshControl = useRefreshControl(refreshAssistantQueries);
  const conversations = query.data ?? [];

  if (toApiError(query.error).code === 'not_found') return <DeletedScreen kind="project" />;

  const emptyState = (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title="No conversations yet"
      message="Ask a question or start a drill. You can pick it up here later."
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={project?.name}
          subtitle={project && pluralize(project.conversationCount, 'conversation')}
          actions={
            project && (
              <OptionsMenu
                kind="project"
                name={project.name}
                onRename={(name) => saveProjectName(projectId, name)}
                onDelete={() => removeProject(projectId)}
                onDeleted={navigation.goBack}
              />
            )
          }
        />
      }
      footer={
        <Button
          label="New conversation"
          icon="add"
          onPress={() => navigation.navigate('Chat', { projectId })}
        />
      }
    >
      <FlatList
        data={conversations}
        contentContainerStyle={screenStyles.gaplessContent}
        refreshControl={refreshControl}
        ListHeaderComponent={
          query.data && (
            <OfflineBanner detail="The assistant needs a connection." style={styles.banner} />
          )
        }
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={conversations.length}>
            <ListRow
              title={item.title}
              icon="chatbubble-outline"
              titleLineCount={2}
              subtitle={`Updated ${formatTimeAgo(item.updatedAt)}`}
              onPress={() => navigation.navigate('Chat', { conversationId: item.id, projectId })}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
