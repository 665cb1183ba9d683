import { FieldValue } from 'firebase-admin/firestore';

const VERSION_2_COLLECTIONS = [
  'absenceCalendars',
  'leaveApprovals',
  'swapApprovals',
  'userSchedules',
];
const VERSION_2_FIELDS = [
  ['assistantQueries', 'isVisible'],
  ['policies', 'signedCount'],
  ['sicknessReports', 'isWithdrawn'],
  ['userWeeks', 'user'],
  ['userWeeks', 'absences'],
];

/** Removes from an organisation's records everything that format version 2 added. */
export async function convertToVersion1({ db }) {
  const batch = db.org.firestore.batch();
  batch.update(db.org, { formatVersion: FieldValue.delete() });
  for (const name of VERSION_2_COLLECTIONS) {
    for (const { ref } of (await db[name].get()).docs) batch.delete(ref);
  }
  for (const [name, field] of VERSION_2_FIELDS) {
    for (const { ref } of (await db[name].get()).docs)
      batch.update(ref, { [field]: FieldValue.delete() });
  }
  await batch.commit();
}
