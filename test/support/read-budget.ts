import { routes } from '@shiftlark/api';

/** `listChanges` is the poll, which has a budget of its own. */
export const LIST_ROUTE_NAMES = Object.keys(routes).filter(
  (name) => name.startsWith('list') && name !== 'listChanges',
);

export function countRows(response) {
  return (response.items ?? response.records ?? response).length;
}

/** Returns the most Firestore reads that a list route may make for `response`. */
export function getReadBudget(response) {
  return 2 * countRows(response) + 10;
}
