/** Declares a collection's record type. The value is unused; its key is the collection name. */
export function declareCollection<StoredRecord extends object>(): StoredRecord {
  return {} as StoredRecord;
}
