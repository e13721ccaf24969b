import type { Certification, ChecklistItem, WrittenTestResult } from '@/services/api/generated';
import { AREAS } from '@/utils/areas';

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    id: 'written_general',
    key: 'written_general',
    label: 'General written test',
    status: 'todo',
    doneAt: null,
    plannedOn: null,
    area: 'G',
    summary: null,
    explanation: null,
    rules: [],
    prerequisiteKeys: [],
    blockingKeys: [],
    ...overrides,
  };
}

export function buildTestResult(overrides: Partial<WrittenTestResult> = {}): WrittenTestResult {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    area: 'G',
    takenOn: '2026-11-12',
    isPassed: true,
    score: 88,
    missedAcsCodes: [],
    expiresOn: '2028-11-30',
    retestOn: null,
    ...overrides,
  };
}

export function buildCertification(overrides: Partial<Certification> = {}): Certification {
  return {
    profile: {
      eligibilityBasis: 'work_experience',
      hasJsamtccCertificate: false,
      heldRating: null,
      priorExperienceMonths: 0,
    },
    soughtRatings: ['A', 'P'],
    requiredExperienceMonths: 30,
    retestWaitDayCount: 30,
    items: [buildChecklistItem()],
    writtenTests: AREAS.map((area) => ({
      area,
      passPercent: 70,
      isPassed: false,
      isExpired: false,
      mayTakeNow: true,
    })),
    results: [],
    window: null,
    isCertificateEarned: false,
    ...overrides,
  };
}
