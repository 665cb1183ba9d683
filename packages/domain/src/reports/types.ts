import type { StoredFile } from '../files';
import type { Instant } from '../time';

export const REPORT_KINDS = ['incident', 'refused_sale'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** In order: a report's status only moves forward. */
export const REPORT_STATUSES = ['submitted', 'reviewed', 'closed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const PRODUCT_CATEGORIES = [
  'alcohol',
  'tobacco',
  'vapes',
  'lottery',
  'knives',
  'fireworks',
  'solvents',
  'energy_drinks',
  'medicines',
  'other',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const REFUSAL_REASONS = [
  'no_id',
  'under_age',
  'abusive',
  'invalid_id',
  'intoxicated',
  'proxy_purchase',
  'other',
  'born_from_2009',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export interface ReportReview {
  status: Exclude<ReportStatus, 'submitted'>;
  reviewerId: string;
  reviewerName: string;
  note: string;
  at: Instant;
}

export interface Report {
  id: string;
  userId: string;
  /** `userName` and `siteName` are the names at submission. */
  userName: string;
  siteId: string;
  siteName: string;
  kind: ReportKind;
  occurredAt: Instant;
  /** For a refused sale, the site's name. */
  location: string;
  /** For a refused sale, the product and the reason in the user's words. */
  description: string;
  peopleInvolved: string | null;
  productCategory: ProductCategory | null;
  refusalReason: RefusalReason | null;
  customerDescription: string | null;
  photos: StoredFile[];
  status: ReportStatus;
  /** Oldest first. */
  reviews: ReportReview[];
  createdAt: Instant;
}
