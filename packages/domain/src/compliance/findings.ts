import { formatCount, sortBy } from '../common';
import { DOCUMENT_KIND_LABELS } from '../documents';
import { formatDateWithYear, formatDuration } from '../time';
import type { ComplianceFinding, ComplianceFindingType } from './types';

/** In descending order of severity. */
export const FINDING_TYPES: ComplianceFindingType[] = [
  'expired',
  'missing',
  'excess_hours',
  'expiring',
  'awaiting_check',
  'unsigned',
];

export function sortFindings(
  findings: ComplianceFinding[],
): ComplianceFinding[] {
  return sortBy(
    findings,
    ({ type }) => FINDING_TYPES.indexOf(type),
    describeFinding,
  );
}

/** Returns whether the employee, and not the employer, has to resolve `finding`. */
export function requiresEmployeeAction(finding: ComplianceFinding): boolean {
  if (finding.type === 'excess_hours' || finding.type === 'awaiting_check')
    return false;
  return finding.type === 'unsigned' || finding.kind !== 'contract';
}

/** Returns the wording that managers read. */
export function describeFinding(finding: ComplianceFinding): string {
  switch (finding.type) {
    case 'expired':
      return `${finding.title} expired on ${formatDateWithYear(finding.expiresAt)}`;
    case 'expiring':
      return `${finding.title} expires on ${formatDateWithYear(finding.expiresAt)}`;
    case 'missing':
      return `${DOCUMENT_KIND_LABELS[finding.kind]} is missing`;
    case 'awaiting_check':
      return `${finding.title} needs checking`;
    case 'unsigned':
      return `${finding.title} isn’t signed`;
    case 'excess_hours':
      return `Averages ${formatDuration(finding.averageWeeklyMin)} a week over ${formatCount(finding.weekCount, 'week')}, with no opt-out`;
  }
}
