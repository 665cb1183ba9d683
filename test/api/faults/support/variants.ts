import { hasJsonBody } from '@shiftlark/api';
import { getWeekday, getWeekStart } from '@shiftlark/domain/time';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const IMPOSSIBLE_DATES = ['2027-02-29', '0000-01-01', '9999-12-31'];
/** Node refuses a request line above 16 KiB before Express sees it. */
const OVERSIZED_URL_LENGTH = 5000;
const OVERSIZED_BODY_LENGTH = 25_000;
const OVERSIZED_ARRAY_LENGTH = 401;

/** Returns every nested field of `value` that `schema`, a yup description, declares with a type. */
function listNestedFields(value, schema, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  const childSchemas = schema.fields ?? { 0: schema.innerType };
  return Object.entries(childSchemas).flatMap(([key, childSchema]) => {
    if (childSchema.type === 'mixed') return [];
    const path = [...parentPath, key];
    return [
      { path, value: value[key], schema: childSchema },
      ...listNestedFields(value[key], childSchema, path),
    ];
  });
}

export function listFields({ route, input }) {
  return listNestedFields(input, route.input.describe({ value: input }), []);
}

/** Returns a copy of `request` with each `[path, value]` of `replacements` applied. */
export function replaceFields(request, ...replacements) {
  const input = structuredClone(request.input);
  for (const [path, value] of replacements) {
    const parent = path
      .slice(0, -1)
      .reduce((object, key) => object[key], input);
    // Assignment to `__proto__` would not create a property.
    Object.defineProperty(parent, path.at(-1), { value, enumerable: true });
  }
  const label = replacements
    .map(
      ([path, value]) =>
        `${path.join('.')}=${JSON.stringify(value)?.slice(0, 40)}`,
    )
    .join(', ');
  return { ...request, input, label };
}

function isDateField({ value }) {
  return typeof value === 'string' && DATE_PATTERN.test(value);
}

function listMistypedValues({ value, schema }, isJson) {
  // Every value in a URL is a string, or an array of strings.
  if (!isJson)
    return schema.type === 'string'
      ? [[value, value]]
      : ['text', [value, value]];
  const valuesByType = {
    string: [7, [value]],
    number: [String(value), [value]],
    boolean: ['true', 1],
    array: [JSON.stringify(value), { length: 1 }],
    object: [JSON.stringify(value), [value]],
  };
  return [...valuesByType[schema.type], ...(schema.nullable ? [] : [null])];
}

function listOversizedValues({ value, schema }, isJson) {
  if (schema.type === 'string')
    return ['a'.repeat(isJson ? OVERSIZED_BODY_LENGTH : OVERSIZED_URL_LENGTH)];
  if (schema.type === 'number') return [1e308, -1e308];
  return schema.type === 'array'
    ? [Array(OVERSIZED_ARRAY_LENGTH).fill(value[0])]
    : [];
}

function listInvalidValues({ route, idNames }, field) {
  const { path, value, schema } = field;
  const isPathParameter = route.path.split('/').includes(`:${path[0]}`);
  const isJson = hasJsonBody(route) && !isPathParameter;
  return [
    ...(field.schema.optional || isPathParameter ? [] : [undefined]),
    ...listMistypedValues(field, isJson),
    ...listOversizedValues(field, isJson),
    ...(schema.type === 'object' ? [{ ...value, unknownField: 1 }] : []),
    ...(idNames.has(value) ? [`${value}/child`] : []),
    ...(path[0] === 'cursor' ? ['a/b:c', 'text'] : []),
    ...(isDateField(field)
      ? IMPOSSIBLE_DATES.map((date) => value.replace(DATE_PATTERN, date))
      : []),
  ];
}

/** Returns copies of `request` that each have one missing, mistyped, oversized or impossible value. */
export function listInvalidFieldVariants(request) {
  return listFields(request).flatMap((field) =>
    listInvalidValues(request, field).map((value) =>
      replaceFields(request, [field.path, value]),
    ),
  );
}

export function listUnknownFieldVariants(request) {
  return ['orgId', '__proto__'].map((name) =>
    replaceFields(request, [[name], 'other']),
  );
}

export function listInvalidBodyVariants(request) {
  const { route } = request;
  if (!hasJsonBody(route) && !route.hasBinaryBody) return [];
  return [
    { rawBody: '{"id":', contentType: 'application/json' },
    { rawBody: '[]', contentType: 'application/json' },
    { rawBody: 'text', contentType: 'text/plain' },
    { rawBody: 'text', contentType: 'application/octet-stream' },
  ].map((body) => ({ ...request, ...body, label: JSON.stringify(body) }));
}

/** Returns a variant with all of `replacements`, then one variant for each. */
export function listReplacementVariants(request, replacements) {
  return [
    ...(replacements.length > 1
      ? [replaceFields(request, ...replacements)]
      : []),
    ...replacements.map((replacement) => replaceFields(request, replacement)),
  ];
}

/** A Monday is replaced by the Monday of the week of `date`, so that it remains a valid week start. */
export function listDateVariants(request, date) {
  return listReplacementVariants(
    request,
    listFields(request)
      .filter(isDateField)
      .map(({ path, value }) => [
        path,
        value.replace(DATE_PATTERN, (original) =>
          getWeekday(original) === 1 ? getWeekStart(date) : date,
        ),
      ]),
  );
}

export function listOmissionVariants(request) {
  return listReplacementVariants(
    request,
    listFields(request)
      .filter(
        (field) =>
          field.path.length === 1 &&
          (field.schema.optional || field.schema.nullable),
      )
      .map((field) => [field.path, field.schema.optional ? undefined : null]),
  );
}

/** Appends `suffix` to each string field in turn. URL encoding cannot represent a lone surrogate, so only JSON fields vary. */
export function listSuffixVariants(request, suffix) {
  if (!hasJsonBody(request.route)) return [];
  return listFields(request)
    .filter(
      (field) =>
        typeof field.value === 'string' &&
        !request.idNames.has(field.value) &&
        !isDateField(field) &&
        field.schema.oneOf.length === 0,
    )
    .map(({ path, value }) => replaceFields(request, [path, value + suffix]));
}
