import { View } from 'react-native';
import { z } from 'zod';

import { BottomSheet, Button, FormTextField, OptionRow } from '@/components/common';
import { useZodForm } from '@/hooks/useZodForm';
import type { BankQuestion, QuestionProblem } from '@/services/api/generated';
import { zQuestionProblem, zQuestionReportRequest } from '@/services/api/generated/zod.gen';
import { submitQuestionReport } from '@/services/practice/questionLists';
import { showToast } from '@/store/toastStore';

const REASON_LABELS: Record<QuestionProblem, string> = {
  wrong_answer: 'The marked answer is wrong',
  unclear: 'The question is unclear',
  typo: 'There’s a typo',
  figure: 'The figure has a problem',
  reference: 'The reference has a problem',
  other: 'Something else',
};

const COMMENT_MAX_LENGTH = zQuestionReportRequest.shape.comment
  .unwrap()
  .unwrap()
  .unwrap().maxLength;

const reportSchema = z.object({
  reason: z.string().pipe(zQuestionProblem),
  comment: z.string().trim(),
});

interface ReportProblemSheetProps {
  question: BankQuestion;
  onClose: () => void;
}

export function ReportProblemSheet({ question, onClose }: ReportProblemSheetProps) {
  const reasons = zQuestionProblem.options.filter(
    (reason) => reason !== 'figure' || question.figureUrl,
  );
  const form = useZodForm({
    schema: reportSchema,
    initialValues: { reason: '', comment: '' },
    onSubmit({ reason, comment }) {
      submitQuestionReport(question.id, { reason, comment: comment || null });
      onClose();
      showToast({ message: 'Thanks. We’ll check this question.', tone: 'success' });
    },
  });

  return (
    <BottomSheet
      visible
      title="Report a problem"
      isDirty={form.values.comment.trim() !== ''}
      onClose={onClose}
      footer={
        <Button label="Send report" disabled={!form.values.reason} onPress={form.submitForm} />
      }
    >
      <View role="radiogroup" aria-label="Problem">
        {reasons.map((reason) => (
          <OptionRow
            key={reason}
            role="radio"
            title={REASON_LABELS[reason]}
            selected={form.values.reason === reason}
            onPress={() => form.setFieldValue('reason', reason)}
          />
        ))}
      </View>
      <FormTextField
        form={form}
        name="comment"
        label="Details (optional)"
        multiline
        maxLength={COMMENT_MAX_LENGTH ?? undefined}
      />
    </BottomSheet>
  );
}
