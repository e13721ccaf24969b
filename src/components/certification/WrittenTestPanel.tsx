import { useNavigation } from '@react-navigation/native';

import { Banner, Button, ListGroup } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Area, Certification } from '@/services/api/generated';
import { getWrittenTest, listAreaResults } from '@/utils/certification/writtenTests';
import { formatDate, type CalendarDate } from '@/utils/dates';

import { UpcomingDateRow } from './DateRows';
import { MissedCodeDrills } from './MissedCodeDrills';
import { ResultList } from './ResultList';
import { RetestCard } from './RetestCard';

interface WrittenTestPanelProps {
  area: Area;
  certification: Certification;
  examDate: CalendarDate | null;
  onChangeExamDate: (date: CalendarDate | null) => void;
}

export function WrittenTestPanel(props: WrittenTestPanelProps) {
  const { area, certification, examDate, onChangeExamDate } = props;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isPassed, isExpired } = getWrittenTest(certification, area);
  const results = listAreaResults(certification, area);
  const [latestResult] = results;

  return (
    <>
      {isExpired && latestResult?.expiresOn && (
        <Banner
          title={`Your pass expired ${formatDate(latestResult.expiresOn, 'monthDayYear')}`}
          message="Take this test again. If you finished the oral and practical before then, mark them done with their dates."
        />
      )}
      {!isPassed && (
        <>
          <ListGroup>
            <UpcomingDateRow
              label="Test date"
              value={examDate}
              disabled={!isOnline}
              onChange={onChangeExamDate}
            />
          </ListGroup>
          <Button
            label="Record a result"
            disabled={!isOnline}
            onPress={() => navigation.navigate('TestResultForm', { area })}
          />
          {latestResult?.retestOn && (
            <RetestCard retestOn={latestResult.retestOn} examDate={examDate} />
          )}
        </>
      )}
      <ResultList
        title="Results"
        results={results}
        expiredResultId={isExpired ? latestResult?.id : undefined}
      />
      <MissedCodeDrills title="Missed codes" codes={latestResult?.missedAcsCodes ?? []} />
    </>
  );
}
