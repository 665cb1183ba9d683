import { sortBy } from '@shiftlark/domain/common';
import { get, set, type FieldValues, type Resolver } from 'react-hook-form';
import { ValidationError, type AnyObjectSchema } from 'yup';

/** Replaces `@hookform/resolvers/yup`, with which Metro bundles react-hook-form twice. */
export function createSchemaResolver<Values extends FieldValues>(
  schema: AnyObjectSchema,
): Resolver<Values> {
  return async (input) => {
    try {
      const values = (await schema.validate(input, {
        abortEarly: false,
      })) as Values;
      return { values, errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errors = {};
      const failures = error.inner.length > 0 ? error.inner : [error];
      // A field keeps its first error. An array's error is set before those of its elements.
      for (const { path, type, message } of sortBy(
        failures,
        (failure) => failure.path ?? '',
      )) {
        const name = path || 'form';
        if (!get(errors, name)) set(errors, name, { type, message });
      }
      return { values: {}, errors };
    }
  };
}
