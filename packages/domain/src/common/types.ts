/** A product area. It prefixes query keys and names the data that a change affects. */
export type Area =
  | 'auth'
  | 'home'
  | 'clock'
  | 'timesheet'
  | 'rota'
  | 'leave'
  | 'approvals'
  | 'documents'
  | 'compliance'
  | 'messages'
  | 'notifications'
  | 'reports'
  | 'analytics'
  | 'assistant'
  | 'settings'
  | 'org';

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: string | null;
}

/** The only fields of a user that colleagues can read. */
export interface UserSummary {
  id: string;
  name: string;
}
