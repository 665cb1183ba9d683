import { appendFileSync, readFileSync } from 'node:fs';
import indexConfig from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const MAX_DISJUNCTION_COUNT = 30;
const MAX_COMPONENT_COUNT = 100;
const recordedLines = new Set();

function flattenFilters(filter) {
  if (!filter) return [];
  return (
    filter.compositeFilter?.filters.flatMap(flattenFilters) ?? [
      filter.fieldFilter ?? filter.unaryFilter,
    ]
  );
}

/** Returns the number of terms of `filter` in disjunctive normal form. */
function countDisjunctions({ compositeFilter, fieldFilter } = {}) {
  if (!compositeFilter)
    return ['IN', 'ARRAY_CONTAINS_ANY'].includes(fieldFilter?.op)
      ? fieldFilter.value.arrayValue.values.length
      : 1;
  return compositeFilter.filters
    .map(countDisjunctions)
    .reduce((total, count) =>
      compositeFilter.op === 'OR' ? total + count : total * count,
    );
}

/** Returns the number of filters in the longest of those terms. */
function countConjuncts(filter) {
  if (!filter?.compositeFilter) return filter ? 1 : 0;
  const { op, filters } = filter.compositeFilter;
  return filters
    .map(countConjuncts)
    .reduce((total, count) =>
      op === 'OR' ? Math.max(total, count) : total + count,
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

/** Returns why production would refuse a query that the emulator accepts, or `undefined`. */
export function findQueryViolation(
  structuredQuery,
  aggregations,
  fieldOverrides = indexConfig.fieldOverrides,
) {
  const {
    from: [{ collectionId }],
    where,
    orderBy = [],
  } = structuredQuery;
  const filters = flattenFilters(where);
  const disjunctionCount = countDisjunctions(where);
  if (disjunctionCount > MAX_DISJUNCTION_COUNT)
    return `A query of ${collectionId} has ${disjunctionCount} disjunctions`;

  // Filters are counted in disjunctive normal form, and the parent path counts as 1.
  const componentCount =
    disjunctionCount * countConjuncts(where) + orderBy.length + 1;
  if (componentCount > MAX_COMPONENT_COUNT)
    return `A query of ${collectionId} has ${componentCount} components`;

  if (getRequiredIndex(structuredQuery, aggregations)) return undefined;
  const exemption = fieldOverrides.find(
    ({ collectionGroup, fieldPath, indexes }) =>
      collectionGroup === collectionId &&
      indexes.every(({ queryScope }) => queryScope === 'COLLECTION_GROUP') &&
      [...filters, ...orderBy].some(({ field }) =>
        `${field.fieldPath}.`.startsWith(`${fieldPath}.`),
      ),
  );
  return (
    exemption &&
    `A query of ${collectionId} needs the exempted index of ${exemption.fieldPath}`
  );
}

export function recordQuery(structuredQuery, aggregations) {
  const violation = findQueryViolation(structuredQuery, aggregations);
  if (violation) throw new Error(violation);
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
