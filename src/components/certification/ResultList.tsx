import { StackActions, useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import type { WrittenTestResult } from '@/services/api/generated';
import { describeScore } from '@/utils/certification/checklistText';
import { formatDate } from '@/utils/dates';

/** Each row opens its result for correction. */
export function ResultList({ title, results }: { title: string; results: WrittenTestResult[] }) {
  const navigation = useNavigation();
  if (results.length === 0) return null;

  function openResult({ area, id }: WrittenTestResult) {
    navigation.dispatch(StackActions.push('TestResultForm', { area, resultId: id }));
  }

  return (
    <>
      <SectionHeader variant="overline" title={title} />
      <ListGroup>
        {results.map((result) => (
          <ListRow
            key={result.id}
            icon={result.isPassed ? 'checkmark' : 'close'}
            iconTone={result.isPassed ? 'success' : 'danger'}
            title={formatDate(result.takenOn, 'monthDayYear')}
            subtitle={describeScore(result)}
            value="Edit"
            onPress={() => openResult(result)}
          />
        ))}
      </ListGroup>
    </>
  );
}
