import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  createConversation,
  createProject,
  deleteConversation,
  deleteProject,
  getConversation,
  listConversations,
  listMessages,
  listProjects,
  listSuggestedQuestions,
  renameConversation,
  renameProject,
  type Project,
} from '../api/generated';
import { queryClient } from '../queryClient';

// Reading a conversation makes the server fail a reply whose stream has died.
const STREAMING_POLL_INTERVAL_MS = 5_000;

export const projectsQuery = queryOptions({
  queryKey: ['assistant', 'projects'],
  queryFn: async () => (await listProjects()).data.items,
  // The persisted list can miss a project that was created just before the app closed.
  staleTime: 0,
});

// Under the `progress` root, because the weak subjects change with each answer.
export const suggestionsQuery = queryOptions({
  queryKey: ['progress', 'suggestedQuestions'],
  queryFn: async () => (await listSuggestedQuestions()).data.items,
});

export function createConversationListQuery(projectId: string) {
  return queryOptions({
    queryKey: ['assistant', 'conversations', projectId],
    queryFn: async () => (await listConversations({ query: { projectId } })).data.items,
    meta: { persist: false },
  });
}

export function createConversationQuery(conversationId: string) {
  return queryOptions({
    queryKey: ['assistant', 'conversation', conversationId],
    queryFn: async () =>
      (await getConversation({ path: { conversation_id: conversationId } })).data,
    meta: { persist: false },
  });
}

export function createMessagesQuery(conversationId: string) {
  return infiniteQueryOptions({
    queryKey: ['assistant', 'messages', conversationId],
    queryFn: async ({ pageParam: cursor }) =>
      (await listMessages({ path: { conversation_id: conversationId }, query: { cursor } })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some((message) => message.status === 'streaming') &&
      STREAMING_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}

export function refreshAssistantQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['assistant'] });
}

function updateCachedProjects(update: (projects: Project[]) => Project[]): void {
  queryClient.setQueryData(projectsQuery.queryKey, (projects) => update(projects ?? []));
}

export async function addProject(name: string): Promise<Project> {
  const { data: project } = await createProject({ body: { name } });
  updateCachedProjects((projects) => [project, ...projects.filter(({ id }) => id !== project.id)]);
  return project;
}

export async function saveProjectName(projectId: string, name: string): Promise<void> {
  const { data } = await renameProject({ path: { project_id: projectId }, body: { name } });
  updateCachedProjects((projects) => projects.map((item) => (item.id === projectId ? data : item)));
}

export async function removeProject(projectId: string): Promise<void> {
  await deleteProject({ path: { project_id: projectId } });
  updateCachedProjects((projects) => projects.filter((project) => project.id !== projectId));
}

/** Without `projectId`, the server uses the most recent project, or creates one. */
export async function addConversation(id: string, projectId: string | undefined): Promise<void> {
  const { data: conversation } = await createConversation({ body: { id, projectId } });
  queryClient.setQueryData(createConversationQuery(id).queryKey, conversation);
}

export async function saveConversationTitle(conversationId: string, title: string): Promise<void> {
  await renameConversation({ path: { conversation_id: conversationId }, body: { title } });
  await refreshAssistantQueries();
}

export async function removeConversation(conversationId: string, projectId: string): Promise<void> {
  await deleteConversation({ path: { conversation_id: conversationId } });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: createConversationListQuery(projectId).queryKey }),
    queryClient.invalidateQueries({ queryKey: projectsQuery.queryKey }),
  ]);
}
