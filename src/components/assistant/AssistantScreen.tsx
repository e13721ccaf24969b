import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  AiNotice,
  Button,
  EmptyState,
  IconButton,
  ListGroupItem,
  ListRow,
  SectionHeader,
} from '@/components/common';
import { Screen, screenStyles, TabHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useMessageQuota } from '@/hooks/assistant/useMessageQuota';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { TabScreenProps } from '@/navigation/routes';
import { usageQuery } from '@/services/accountService';
import type { Project } from '@/services/api/generated';
import {
  addProject,
  projectsQuery,
  removeProject,
  saveProjectName,
} from '@/services/assistant/conversationService';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/styles';
import { pluralize } from '@/utils/pluralize';

import { AskCard } from './AskCard';
import { NameSheet } from './NameSheet';
import { OptionsMenu } from './OptionsMenu';

function ProjectListRow({ project, onPress }: { project: Project; onPress: () => void }) {
  const { id, name, conversationCount } = project;
  return (
    <ListRow
      title={name}
      titleLineCount={2}
      subtitle={
        conversationCount ? pluralize(conversationCount, 'conversation') : 'No conversations yet'
      }
      icon="folder-outline"
      onPress={onPress}
      action={
        <OptionsMenu
          kind="project"
          name={name}
          onRename={(newName) => saveProjectName(id, newName)}
          onDelete={() => removeProject(id)}
          onDeleted={() => showToast({ message: 'Project deleted' })}
        />
      }
    />
  );
}

export function AssistantScreen({ navigation }: TabScreenProps<'Assistant'>) {
  const isOnline = useIsOnline();
  const query = useQuery(projectsQuery);
  const { data: usage } = useQuery(usageQuery);
  const { summary: quotaSummary } = useMessageQuota();
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));
  const [isCreating, setIsCreating] = useState(false);
  const projects = query.data ?? [];

  const openNewChat = () => navigation.navigate('Chat', {});
  const openProject = ({ id }: Project) => navigation.navigate('Project', { projectId: id });

  function requestNewProject() {
    if (!usage || projects.length < usage.projectLimit) setIsCreating(true);
    else navigation.navigate('Paywall', { limitCode: 'project_limit_reached' });
  }

  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title="Create your first project"
      message="A project keeps related conversations together, such as one for each test."
      action={{
        label: 'Create project',
        icon: 'add',
        disabled: !isOnline,
        onPress: requestNewProject,
      }}
    >
      <Button label="Ask a question" variant="text" size="medium" onPress={openNewChat} />
    </EmptyState>
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title="Assistant"
          actions={
            <IconButton
              icon="add"
              label="New project"
              variant="muted"
              disabled={!isOnline}
              onPress={requestNewProject}
            />
          }
        />
      }
    >
      <FlatList
        data={projects}
        contentContainerStyle={screenStyles.gaplessContent}
        refreshControl={refreshControl}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {query.data && <OfflineBanner detail="The assistant needs a connection." />}
            {projects.length > 0 && (
              <>
                <AskCard quotaSummary={quotaSummary} onPress={openNewChat} />
                <SectionHeader
                  title="Projects"
                  detail={usage && `${projects.length} of ${usage.projectLimit}`}
                />
              </>
            )}
          </>
        }
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={projects.length > 0 ? <AiNotice style={styles.notice} /> : undefined}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={projects.length}>
            <ProjectListRow project={item} onPress={() => openProject(item)} />
          </ListGroupItem>
        )}
      />
      <NameSheet
        visible={isCreating}
        title="New project"
        submitLabel="Create"
        placeholder="Airframe test"
        onSubmit={(name) => addProject(name).then(openProject)}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  notice: { paddingTop: spacing.md },
});
