import type { Inspection, InspectionResult } from '@/api/schema';
import { t } from '@/translations';

import { formatShortDate } from './dates';
import type { Tone } from './theme';

export const INSPECTION_RESULTS = [
  'pass',
  'fail',
  'reinspect',
] as const satisfies InspectionResult[];

export const INSPECTION_RESULT_TONES: Record<InspectionResult, Tone> = {
  pass: 'success',
  fail: 'danger',
  reinspect: 'warning',
};

/** Describes an open follow-up from its date, because a cached `followUpStatus` can be days old. */
export function describeFollowUp(
  followUpDate: string,
  today: string,
): { label: string; tone: Tone } {
  const date = formatShortDate(followUpDate, today);
  if (followUpDate === today)
    return { label: t('inspections.followUp.statuses.due'), tone: 'warning' };
  return followUpDate < today
    ? { label: t('inspections.followUp.statuses.overdue', { date }), tone: 'danger' }
    : { label: t('inspections.followUp.statuses.scheduled', { date }), tone: 'neutral' };
}

export function hasOpenFollowUp(
  inspection: Inspection,
): inspection is Inspection & { followUpDate: string } {
  return inspection.followUpDate !== null && inspection.followUpStatus !== 'closed';
}

/** Returns `stored` as it will be once `pending` is sent, with the new inspections at the end. */
export function applyPendingInspections(stored: Inspection[], pending: Inspection[]): Inspection[] {
  const inspectionsById = new Map(
    [...stored, ...pending].map((inspection) => [inspection.id, inspection]),
  );
  return [...inspectionsById.values()].map((inspection) => {
    const followUp = pending.find(
      ({ previousInspectionId }) => previousInspectionId === inspection.id,
    );
    if (!followUp) return inspection;
    return {
      ...inspection,
      nextInspectionId: inspection.nextInspectionId ?? followUp.id,
      followUpStatus: inspection.followUpDate === null ? null : 'closed',
    };
  });
}

export function listInspectionHistory(
  inspections: Inspection[],
  occupancyId: string,
): Inspection[] {
  return inspections
    .filter((inspection) => inspection.occupancyId === occupancyId)
    .sort(
      (first, second) =>
        second.date.localeCompare(first.date) || second.createdAt.localeCompare(first.createdAt),
    );
}

/** Returns the inspections that await a follow-up, earliest follow-up date first. */
export function listOpenFollowUps(inspections: Inspection[]) {
  return inspections
    .filter(hasOpenFollowUp)
    .sort((first, second) => first.followUpDate.localeCompare(second.followUpDate));
}

/** Splits the text at its line breaks: the form asks for one violation per line. */
export function splitViolations(violations: string): string[] {
  return violations
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function describeViolationCount({ violations }: Inspection): string | undefined {
  const count = splitViolations(violations).length;
  return count > 0 ? t('inspections.violationCount', { count }) : undefined;
}
