import type { Area, Certification, LogCategory } from '@/services/api/generated';

import { AREA_CATEGORIES, type HoursByCategory } from './categories';
import { sumHours } from './hours';

// AC 65-30B, paragraph 11.3.
export const HOURS_PER_MONTH = 160;

interface ExperienceRequirement {
  soughtRatings: Area[];
  requiredMonths: number;
  priorMonths: number;
}

export interface ExperienceEstimate extends ExperienceRequirement {
  /** Whole months, at most `requiredMonths`. */
  earnedMonths: number;
  /** The ratings sought that have no logged work. Empty when `priorMonths` suffices. */
  missingCategories: LogCategory[];
  isMet: boolean;
}

/** Returns null unless the user qualifies by experience. */
export function getExperienceRequirement(
  certification: Certification,
): ExperienceRequirement | null {
  const { eligibilityBasis, hasJsamtccCertificate, priorExperienceMonths } = certification.profile;
  const qualifiesByExperience =
    eligibilityBasis === 'work_experience' ||
    (eligibilityBasis === 'military' && !hasJsamtccCertificate);
  if (!qualifiesByExperience) return null;
  return {
    soughtRatings: certification.soughtRatings,
    requiredMonths: certification.requiredExperienceMonths,
    priorMonths: priorExperienceMonths,
  };
}

/** Repeats the server's rule to include unsent entries. test-vectors/experience.json checks both. */
export function estimateExperience(
  hoursByCategory: HoursByCategory,
  requirement: ExperienceRequirement,
): ExperienceEstimate {
  const { soughtRatings, requiredMonths, priorMonths } = requirement;
  const categories = soughtRatings.map((rating) => AREA_CATEGORIES[rating]);
  const hours = sumHours(
    [AREA_CATEGORIES.G, ...categories].map((category) => ({ hours: hoursByCategory[category] })),
  );
  const months = priorMonths + Math.floor(hours / HOURS_PER_MONTH);
  const missingCategories = categories.filter(
    (category) => priorMonths < requiredMonths && hoursByCategory[category] === 0,
  );
  return {
    ...requirement,
    earnedMonths: Math.min(months, requiredMonths),
    missingCategories,
    isMet: months >= requiredMonths && missingCategories.length === 0,
  };
}
