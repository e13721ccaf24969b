import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { ValueChip } from '@/components/common';
import type { InsightTopic } from '@/services/api/generated';
import { zInsightTopic } from '@/services/api/generated/zod.gen';
import { spacing } from '@/styles';
import { playHaptic } from '@/utils/haptics';

import { TOPIC_CONTENT } from './topics';

interface TopicFilterProps {
  /** Undefined selects every topic. */
  value: InsightTopic | undefined;
  onChange: (topic: InsightTopic | undefined) => void;
}

export function TopicFilter({ value, onChange }: TopicFilterProps) {
  const scrollRef = useRef<ScrollViewInstance>(null);

  // The empty state's button can select "All" while that chip is out of view.
  useEffect(() => {
    if (!value) scrollRef.current?.scrollTo({ x: 0 });
  }, [value]);

  function selectTopic(topic: InsightTopic | undefined) {
    playHaptic('selection');
    onChange(topic);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Topic"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...zInsightTopic.options].map((topic) => (
        <ValueChip
          key={topic ?? 'all'}
          role="radio"
          shape="pill"
          label={topic ? TOPIC_CONTENT[topic].filterLabel : 'All'}
          selected={topic === value}
          onPress={() => selectTopic(topic)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
