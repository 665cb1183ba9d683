import { appendFileSync, readFileSync } from 'node:fs';
import indexConfig from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const recordedLines = new Set();

function flattenFilters(filter) {
  if (!filter) return [];
  return (
    filter.compositeFilter?.filters.flatMap(flattenFilters) ?? [
      filter.fieldFilter ?? filter.unaryFilter,
    ]
  );
}

/** Returns the index that production needs for a query, or `undefined` if the automatic indexes serve it. */
export function getRequiredIndex(
  { from: [{ collectionId, allDescendants }], where, orderBy = [] },
  aggregations = [],
) {
  const prefixFields = new Map();
  const rangePaths = [];
  for (const {
    field: { fieldPath },
    op,
  } of flattenFilters(where)) {
    if (op.startsWith('ARRAY_CONTAINS'))
      prefixFields.set(fieldPath, { fieldPath, arrayConfig: 'CONTAINS' });
    else if (EQUALITY_OPERATORS.includes(op))
      prefixFields.set(fieldPath, { fieldPath, order: 'ASCENDING' });
    else rangePaths.push(fieldPath);
  }

  const directions = new Map(
    orderBy.map(({ field, direction }) => [field.fieldPath, direction]),
  );
  const aggregatedPaths = aggregations.flatMap(
    ({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? [],
  );
  for (const fieldPath of [...rangePaths.sort(), ...aggregatedPaths.sort()]) {
    if (!directions.has(fieldPath))
      directions.set(fieldPath, orderBy.at(-1)?.direction ?? 'ASCENDING');
  }
  for (const fieldPath of ['__name__', ...directions.keys()])
    prefixFields.delete(fieldPath);
  directions.delete('__name__');

  const fields = [
    ...[...prefixFields.keys()]
      .sort()
      .map((fieldPath) => prefixFields.get(fieldPath)),
    ...[...directions].map(([fieldPath, order]) => ({ fieldPath, order })),
  ];
  // Firestore merges single-field indexes for queries that have only equality filters.
  if (!allDescendants && (directions.size === 0 || fields.length < 2))
    return undefined;
  return {
    collectionGroup: collectionId,
    queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields,
  };
}

export function recordQuery(structuredQuery, aggregations) {
  const line = JSON.stringify(getRequiredIndex(structuredQuery, aggregations));
  if (!line || !process.env.SHIFTLARK_QUERY_LOG || recordedLines.has(line))
    return;
  recordedLines.add(line);
  appendFileSync(process.env.SHIFTLARK_QUERY_LOG, `${line}\n`);
}

/** Returns the indexes in the log at `queryLogPath` that firestore.indexes.json lacks, as JSON. */
export function listMissingIndexes(queryLogPath) {
  const declaredLines = [
    ...indexConfig.indexes,
    ...indexConfig.fieldOverrides.flatMap(
      ({ collectionGroup, fieldPath, indexes }) =>
        indexes.map(({ queryScope, order }) => ({
          collectionGroup,
          queryScope,
          fields: [{ fieldPath, order }],
        })),
    ),
  ].map((index) => JSON.stringify(index));
  const requiredLines = new Set(
    readFileSync(queryLogPath, 'utf8').split('\n').filter(Boolean),
  );
  return [...requiredLines]
    .filter((line) => !declaredLines.includes(line))
    .sort();
}
