import type { UserSummary } from './types';

export function pickFields<Source, Field extends keyof Source>(
  source: Source,
  fields: readonly Field[],
): Pick<Source, Field> {
  return Object.fromEntries(
    fields.map((field) => [field, source[field]]),
  ) as Pick<Source, Field>;
}

/** Drops every field that colleagues must not read. */
export function toUserSummary({ id, name }: UserSummary): UserSummary {
  return { id, name };
}
