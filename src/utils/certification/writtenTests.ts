import type {
  Area,
  Certification,
  MissedAcsCode,
  WrittenTestResult,
  WrittenTestStanding,
} from '@/services/api/generated';

export function getWrittenTest(certification: Certification, area: Area): WrittenTestStanding {
  const test = certification.writtenTests.find((candidate) => candidate.area === area);
  if (!test) throw new Error(`certification.writtenTests has no entry for area ${area}`);
  return test;
}

/** Returns the results of `area`, latest first. */
export function listAreaResults(certification: Certification, area: Area): WrittenTestResult[] {
  return certification.results.filter((result) => result.area === area);
}

/** Returns the codes on the test reports that the examiner of the oral tests receives. */
export function listOralReviewCodes(certification: Certification): MissedAcsCode[] {
  return certification.items.flatMap(({ area, status }) => {
    if (!area || status !== 'done') return [];
    return listAreaResults(certification, area)[0]?.missedAcsCodes ?? [];
  });
}
