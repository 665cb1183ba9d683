import type { FeatureName, Features, User } from '../org';
import { diffMinutes, MAX_CLOCK_SKEW_MIN, type Instant } from '../time';
import { PRODUCT_CATEGORY_LABELS, REFUSAL_REASON_LABELS } from './labels';
import {
  REFUSAL_REASONS,
  REPORT_KINDS,
  REPORT_STATUSES,
  type ProductCategory,
  type RefusalReason,
  type Report,
  type ReportKind,
  type ReportStatus,
} from './types';

export const REPORT_KIND_FEATURES: Record<ReportKind, FeatureName> = {
  incident: 'incidents',
  refused_sale: 'refusedSales',
};

export function listEnabledReportKinds(features: Features): ReportKind[] {
  return REPORT_KINDS.filter((kind) => features[REPORT_KIND_FEATURES[kind]]);
}

/** The Tobacco and Vapes Act 2026 bans sales by date of birth for tobacco only. */
export function listRefusalReasons(
  productCategory: ProductCategory | undefined,
): RefusalReason[] {
  return REFUSAL_REASONS.filter(
    (reason) => reason !== 'born_from_2009' || productCategory === 'tobacco',
  );
}

export function describeRefusal(
  productCategory: ProductCategory,
  reason: RefusalReason,
): string {
  return `${PRODUCT_CATEGORY_LABELS[productCategory]}: ${REFUSAL_REASON_LABELS[reason]}`;
}

export function isFutureOccurrence(occurredAt: Instant, now: Instant): boolean {
  return diffMinutes(now, occurredAt) > MAX_CLOCK_SKEW_MIN;
}

export function canReviewReport(
  user: Pick<User, 'role' | 'siteIds'>,
  report: Pick<Report, 'siteId'>,
): boolean {
  return user.role === 'manager' && user.siteIds.includes(report.siteId);
}

export function isReportTransitionValid(
  from: ReportStatus,
  to: ReportStatus,
): boolean {
  return REPORT_STATUSES.indexOf(to) > REPORT_STATUSES.indexOf(from);
}
