import { ApiError } from '@shiftlark/api';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

/** Returns the path of the first field that casting removed or, with `isTyped`, converted to another type. */
function findAlteredField(
  raw: unknown,
  cast: unknown,
  isTyped: boolean,
  path: string,
): string | undefined {
  if (
    cast === undefined ||
    (isTyped && cast !== null && typeof raw !== typeof cast)
  )
    return path;
  if (raw === cast || typeof raw !== 'object' || raw === null) return undefined;
  for (const [key, value] of Object.entries(raw)) {
    const castValue =
      cast !== null && Object.hasOwn(cast, key)
        ? (cast as Record<string, unknown>)[key]
        : undefined;
    const field = findAlteredField(
      value,
      castValue,
      isTyped,
      path ? `${path}.${key}` : key,
    );
    if (field) return field;
  }
  return undefined;
}

/** Text cut inside an emoji has a lone surrogate, which is invalid UTF-8 and fails a Firestore commit. */
function replaceLoneSurrogates(value: unknown): unknown {
  if (typeof value === 'string')
    return value.replace(/\p{Surrogate}/gu, '\uFFFD');
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      replaceLoneSurrogates(item),
    ]),
  );
}

function castInput(schema: AnyObjectSchema, raw: unknown): unknown {
  try {
    return schema.validateSync(replaceLoneSurrogates(raw), {
      stripUnknown: true,
    });
  } catch (error) {
    // yup's transforms throw TypeError for some mistyped values, such as an array passed to trim().
    if (!ValidationError.isError(error))
      throw new ApiError('invalid_input', 'The input has a mistyped field');
    const { path: field, type, message } = error;
    // yup's default messages start with the field's path; custom ones are in the user's words.
    const reason = message.startsWith(field || 'this') ? undefined : message;
    throw new ApiError(
      'invalid_input',
      `Field "${field}" failed validation "${type}": ${message.slice(0, 200)}`,
      { field, reason },
    );
  }
}

/**
 * Casts `raw` with `schema` and rejects unknown fields. `isTyped` also rejects
 * mistyped fields; it is false for a query string, whose values are all strings.
 */
export function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  raw: unknown,
  isTyped = true,
): InferType<Schema> {
  const input = castInput(schema, raw);
  const field = findAlteredField(raw, input, isTyped, '')?.slice(0, 200);
  if (field !== undefined) {
    throw new ApiError(
      'invalid_input',
      `Field "${field}" is unknown or mistyped`,
      { field },
    );
  }
  return input;
}
