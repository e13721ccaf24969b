import { StackActions, useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import type { WrittenTestResult } from '@/services/api/generated';
import { describeScore } from '@/utils/certification/checklistText';
import { formatDate } from '@/utils/dates';

interface ResultListProps {
  title: string;
  results: WrittenTestResult[];
  expiredResultId?: string;
}

/** Each row opens its result for correction. */
export function ResultList({ title, results, expiredResultId }: ResultListProps) {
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
            {...describeOutcome(result, result.id === expiredResultId)}
            title={formatDate(result.takenOn, 'monthDayYear')}
            value="Edit"
            onPress={() => openResult(result)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function describeOutcome(result: WrittenTestResult, isExpired: boolean) {
  const subtitle = describeScore(result);
  if (isExpired) {
    return {
      icon: 'time-outline',
      iconTone: 'warning',
      subtitle: `${subtitle} · expired`,
    } as const;
  }
  if (result.isPassed) return { icon: 'checkmark', iconTone: 'success', subtitle } as const;
  return { icon: 'close', iconTone: 'danger', subtitle } as const;
}
