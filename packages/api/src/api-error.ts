import { errorTexts } from './error-texts';

export type ErrorCode = keyof typeof errorTexts;

/** A refusal by a domain rule or by the server. */
export interface CodedError {
  code: ErrorCode;
  details?: object;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  /** `message` is technical; `getErrorText` supplies the user's wording. */
  constructor(code: ErrorCode, message: string, details: object = {}) {
    super(message);
    this.code = code;
    this.details = { ...details };
  }
}

export function assertNoViolation(violation: CodedError | null): void {
  if (violation)
    throw new ApiError(
      violation.code,
      `The input violates rule ${violation.code}`,
      violation.details,
    );
}

export function isCodedError(value: unknown): value is CodedError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    Object.hasOwn(errorTexts, value.code)
  );
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the user's wording for an `ApiError`, a domain violation or any other thrown value. */
export function getErrorText(error: unknown): string {
  if (!isCodedError(error)) return errorTexts.internal;
  const text = errorTexts[error.code];
  return typeof text === 'string' ? text : text((error.details ?? {}) as never);
}
