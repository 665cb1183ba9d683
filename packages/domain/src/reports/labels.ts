import type {
  ProductCategory,
  RefusalReason,
  ReportKind,
  ReportStatus,
} from './types';

export const REPORT_KIND_LABELS: Record<ReportKind, string> = {
  incident: 'Incident',
  refused_sale: 'Refused sale',
};

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  submitted: 'Submitted',
  reviewed: 'Reviewed',
  closed: 'Closed',
};

export const PRODUCT_CATEGORY_LABELS: Record<ProductCategory, string> = {
  alcohol: 'Alcohol',
  tobacco: 'Tobacco',
  vapes: 'Vapes',
  lottery: 'Lottery',
  knives: 'Knives',
  fireworks: 'Fireworks',
  solvents: 'Solvents',
  energy_drinks: 'Energy drinks',
  medicines: 'Medicines',
  other: 'Other product',
};

export const REFUSAL_REASON_LABELS: Record<RefusalReason, string> = {
  no_id: 'No ID shown',
  under_age: 'Under age',
  born_from_2009: 'Born in 2009 or later',
  invalid_id: 'ID not accepted',
  proxy_purchase: 'Buying for someone else',
  intoxicated: 'Seemed drunk',
  abusive: 'Abusive',
  other: 'Other reason',
};
