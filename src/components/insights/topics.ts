import type { IconName } from '@/components/common';
import type { InsightTopic } from '@/services/api/generated';

interface TopicContent {
  label: string;
  filterLabel: string;
  icon: IconName;
  /** What a reader must know before acting on a summary of this topic. */
  caution?: string;
}

export const TOPIC_CONTENT: Record<InsightTopic, TopicContent> = {
  testing: { label: 'Testing', filterLabel: 'Testing', icon: 'school-outline' },
  directive: {
    label: 'Directive',
    filterLabel: 'Directives',
    icon: 'airplane-outline',
    caution: 'Work only from the current directive. It lists what’s affected and the deadlines.',
  },
  regulation: {
    label: 'Rule change',
    filterLabel: 'Rules',
    icon: 'library-outline',
    caution: 'Rules can change again. Read the current text before you rely on it.',
  },
  guidance: { label: 'Guidance', filterLabel: 'Guidance', icon: 'compass-outline' },
  other: { label: 'News', filterLabel: 'Other', icon: 'newspaper-outline' },
};
