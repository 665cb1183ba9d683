export const HOURS_STATUSES = [
  { field: 'approvedMin', label: 'Approved', tone: 'success' },
  { field: 'pendingMin', label: 'Pending', tone: 'warning' },
  { field: 'queriedMin', label: 'Queried', tone: 'danger' },
] as const;
