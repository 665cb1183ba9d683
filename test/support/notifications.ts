import { createNotification } from '@shiftlark/functions/notifications/notify-users';
import { publishChange } from '@shiftlark/functions/notifications/publish-change';

/** Stores a notification without a change record, and returns its id. */
export function createTestNotification(org, user, content = {}) {
  return org.db.runTransaction(async (transaction) =>
    createNotification(org.createContext(), transaction, user.id, {
      category: 'rota',
      title: 'Rota published',
      body: 'You have 3 shifts next week',
      link: { screen: 'Rota' },
      areas: ['rota'],
      ...content,
    }),
  );
}

export function publishTestChange(org, areas, audience, changeCount = 1) {
  return org.db.runTransaction(async (transaction) => {
    for (let index = 0; index < changeCount; index += 1)
      publishChange(org.createContext(), transaction, areas, audience);
  });
}

export async function listNotificationTitles(org, user) {
  return (await org.listNotifications(user)).map(({ title }) => title).sort();
}
