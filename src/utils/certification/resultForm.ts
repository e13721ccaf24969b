import { z } from 'zod';

import type { AcsCodeCheck, Area, WrittenTestResult } from '@/services/api/generated';
import { zWrittenResultFields } from '@/services/api/generated/zod.gen';
import { AREA_LABELS } from '@/utils/areas';
import type { CalendarDate } from '@/utils/dates';

interface ResultFormValues {
  isPassed: boolean;
  takenOn: CalendarDate;
  score: string;
  missedAcsCodes: string;
  nextExamDate: CalendarDate | null;
}

const MAX_NAMED_CODE_COUNT = 5;

const fieldSchemas = zWrittenResultFields.shape;

function parseScore(text: string): number | null {
  const digits = text.replace('%', '').trim();
  return digits === '' ? null : Number(digits);
}

export function createResultSchema(passPercent: number) {
  return z
    .object({
      isPassed: fieldSchemas.isPassed,
      takenOn: fieldSchemas.takenOn,
      score: z
        .string()
        .transform(parseScore)
        .refine((score) => fieldSchemas.score.safeParse(score).success, {
          message: 'Enter a whole number from 0 to 100.',
          abort: true,
        }),
      missedAcsCodes: z
        .string()
        .refine(
          (text) => fieldSchemas.missedAcsCodes.safeParse(text).success,
          'That’s too much text. Paste only the codes.',
        ),
      nextExamDate: z.string().nullable(),
    })
    .refine(({ isPassed, score }) => !isPassed || score === null || score >= passPercent, {
      path: ['score'],
      message: `A pass takes ${passPercent}% or more. Check the score or the result.`,
    })
    .refine(({ isPassed, score }) => isPassed || score === null || score < passPercent, {
      path: ['score'],
      message: `${passPercent}% or more is a pass. Check the score or the result.`,
    });
}

/** A new result is dated on the exam date, unless that is still ahead. */
export function buildNewResultValues(
  isPassed: boolean,
  examDate: CalendarDate | null,
  today: CalendarDate,
): ResultFormValues {
  const isUpcoming = examDate !== null && examDate > today;
  return {
    isPassed,
    takenOn: isUpcoming ? today : (examDate ?? today),
    score: '',
    missedAcsCodes: '',
    nextExamDate: isUpcoming ? examDate : null,
  };
}

export function buildResultValues(
  result: WrittenTestResult,
  examDate: CalendarDate | null,
): ResultFormValues {
  return {
    isPassed: result.isPassed,
    takenOn: result.takenOn,
    score: result.score?.toString() ?? '',
    missedAcsCodes: result.missedAcsCodes.map(({ code }) => code).join(', '),
    nextExamDate: examDate,
  };
}

function formatCodes(codes: string[]): string {
  const namedCodes = codes.slice(0, MAX_NAMED_CODE_COUNT).join(', ');
  const omittedCount = codes.length - MAX_NAMED_CODE_COUNT;
  return omittedCount > 0 ? `${namedCodes} and ${omittedCount} more` : namedCodes;
}

/** Returns the field error that names the rejected codes, or undefined when all are valid. */
export function describeCodeProblems(check: AcsCodeCheck, area: Area): string | undefined {
  const problems = [
    check.unknownCodes.length > 0 && `Not an ACS code: ${formatCodes(check.unknownCodes)}.`,
    check.otherTestCodes.length > 0 &&
      `Not on the ${AREA_LABELS[area]} test: ${formatCodes(check.otherTestCodes)}.`,
  ];
  return problems.filter(Boolean).join(' ') || undefined;
}
