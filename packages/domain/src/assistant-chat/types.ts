import type { QuestionFilters } from '../assistant/types';
import type { ScreenLink } from '../common';
import type { Instant } from '../time';

export interface AnswerRow {
  title: string;
  detail?: string;
  value?: string;
  link?: ScreenLink;
}

/** Asking the question again with these ids resolves its ambiguous name. */
export interface AnswerChoice {
  label: string;
  userId?: string;
  siteId?: string;
}

export interface AssistantAnswer {
  answer: string;
  /** How the question was read, in the user's words; `null` if no query ran. */
  interpretation: { people: string; sites: string; dates: string } | null;
  rows: AnswerRow[];
  /** The number of results that `rows` omits. */
  omittedRowCount: number;
  /** The screen that shows the same data. */
  source: { label: string; link: ScreenLink } | null;
  choices: AnswerChoice[];
}

export interface AssistantQuery extends AssistantAnswer {
  id: string;
  managerId: string;
  /** The manager's sites when the question was asked. */
  managerSiteIds: string[];
  question: string;
  filters: QuestionFilters;
  askedAt: Instant;
}
