import type { Org } from '@shiftlark/domain/org';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { collections } from './collections';

export type Collection<StoredRecord extends object> = CollectionReference<
  StoredRecord,
  StoredRecord
>;

export type OrgDatabase = {
  [Name in keyof typeof collections]: Collection<(typeof collections)[Name]>;
} & {
  org: DocumentReference<Org, Org>;
  /** Firestore retries `operation` on contention and requires all reads before the first write. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
};

export function createOrgDatabase(
  firestore: Firestore,
  orgId: string,
): OrgDatabase {
  const org = firestore.collection('orgs').doc(orgId);
  return {
    ...Object.fromEntries(
      Object.keys(collections).map((name) => [name, org.collection(name)]),
    ),
    org,
    runTransaction: (operation) => firestore.runTransaction(operation),
  } as OrgDatabase;
}
