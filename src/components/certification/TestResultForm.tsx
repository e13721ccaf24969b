import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';

import { FormTextField, ListGroup, SegmentedControl, TextField } from '@/components/common';
import { DeleteAction } from '@/components/sync/DeleteAction';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { useTestResultForm } from '@/hooks/certification/useTestResultForm';
import { useFormExit } from '@/hooks/useFormExit';
import type { Area, Certification, WrittenTestResult } from '@/services/api/generated';
import { removeTestResult } from '@/services/certificationService';
import { AREA_LABELS } from '@/utils/areas';
import { describeCodeProblems } from '@/utils/certification/resultForm';
import { getWrittenTest, listAreaResults } from '@/utils/certification/writtenTests';
import { addCalendarDays, formatShortDate } from '@/utils/dates';
import { playHaptic } from '@/utils/haptics';

import { PastDateRow, UpcomingDateRow } from './DateRows';
import { MissedCodeList } from './MissedCodeList';
import { ResultList } from './ResultList';
import { RetestCard } from './RetestCard';

interface TestResultFormProps {
  area: Area;
  result?: WrittenTestResult;
  isInitiallyPassed: boolean;
  certification: Certification;
}

const OUTCOME_OPTIONS = [
  { value: 'passed', label: 'Passed' },
  { value: 'failed', label: 'Not this time' },
];

const CODE_EXAMPLES: Record<Area, string> = {
  G: 'AM.I.A.K1, AM.I.C.K2',
  A: 'AM.II.A.K1, AM.II.F.K2',
  P: 'AM.III.A.K1, AM.III.F.K2',
};

export function TestResultForm({
  area,
  result,
  isInitiallyPassed,
  certification,
}: TestResultFormProps) {
  const codesInputRef = useRef<TextInputInstance>(null);
  const { form, codeCheck, checkCodes } = useTestResultForm({
    test: getWrittenTest(certification, area),
    result,
    isInitiallyPassed,
    onInvalidCodes: () => codesInputRef.current?.focus(),
    onSaved(isPassed) {
      const isNewPass = isPassed && !result;
      if (isNewPass) playHaptic('success');
      closeForm(isNewPass ? `${AREA_LABELS[area]} pass recorded. Well done.` : 'Result saved');
    },
  });
  const { discardDialog, closeForm } = useFormExit(form);
  const { isPassed, takenOn, missedAcsCodes, nextExamDate } = form.values;
  const otherResults = listAreaResults(certification, area).filter(({ id }) => id !== result?.id);
  const retestOn = addCalendarDays(takenOn, certification.retestWaitDayCount + 1);
  const needsRetest = !isPassed && otherResults.every((other) => other.takenOn <= takenOn);

  return (
    <OnlineFormScreen
      title={`${AREA_LABELS[area]} test result`}
      submitLabel="Save result"
      form={form}
      headerAction={
        result && (
          <DeleteAction
            noun="result"
            message="Its score and missed codes go with it. Your checklist and study plan follow."
            onDelete={() => removeTestResult(result.id)}
            onDeleted={() => closeForm('Result deleted')}
          />
        )
      }
    >
      <SegmentedControl
        label="Result"
        options={OUTCOME_OPTIONS}
        value={isPassed ? 'passed' : 'failed'}
        onChange={(outcome) => form.setFieldValue('isPassed', outcome === 'passed')}
      />
      <ListGroup>
        <PastDateRow
          label="Taken on"
          value={takenOn}
          onChange={(date) => form.setFieldValue('takenOn', date)}
        />
        {needsRetest && (
          <UpcomingDateRow
            label="New test date"
            hint={`Usually ${formatShortDate(retestOn)} or later`}
            value={nextExamDate}
            onChange={(date) => form.setFieldValue('nextExamDate', date)}
          />
        )}
      </ListGroup>
      <FormTextField
        form={form}
        name="score"
        label="Score in percent (optional)"
        keyboardType="number-pad"
        returnKeyType="done"
      />
      <TextField
        ref={codesInputRef}
        label="Missed ACS codes (optional)"
        placeholder={`Such as ${CODE_EXAMPLES[area]}`}
        hint="Type or paste them from your test report. Your coach builds a review from them."
        error={form.errors.missedAcsCodes ?? (codeCheck && describeCodeProblems(codeCheck, area))}
        value={missedAcsCodes}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => form.setFieldValue('missedAcsCodes', text)}
        onBlur={checkCodes}
      />
      {needsRetest && <RetestCard retestOn={retestOn} examDate={nextExamDate} />}
      <MissedCodeList title="Codes found" codes={codeCheck?.validCodes ?? []} />
      <ResultList title={`Other ${AREA_LABELS[area]} results`} results={otherResults} />
      {discardDialog}
    </OnlineFormScreen>
  );
}
