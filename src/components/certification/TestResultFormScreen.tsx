import { useState } from 'react';

import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import type { ScreenProps, StackParamList } from '@/navigation/routes';
import type { Certification } from '@/services/api/generated';

import { CertificationLoader } from './CertificationLoader';
import { TestResultForm } from './TestResultForm';

type ResultContentProps = StackParamList['TestResultForm'] & { certification: Certification };

export function TestResultFormScreen({ route }: ScreenProps<'TestResultForm'>) {
  return (
    <CertificationLoader title="Test result">
      {(certification) => <ResultContent {...route.params} certification={certification} />}
    </CertificationLoader>
  );
}

function ResultContent({ area, passed = true, resultId, certification }: ResultContentProps) {
  // Keeps a deleted result on screen during the closing transition.
  const [result] = useState(certification.results.find(({ id }) => id === resultId));

  if (resultId && !result) {
    return (
      <MissingRecordScreen
        title="This result was deleted"
        message="You can record it again from your checklist."
      />
    );
  }
  return (
    <TestResultForm
      area={area}
      result={result}
      isInitiallyPassed={passed}
      certification={certification}
    />
  );
}
