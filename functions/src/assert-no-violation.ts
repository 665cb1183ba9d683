import { ApiError, type CodedError } from '@shiftlark/api';

export function assertNoViolation(violation: CodedError | null): void {
  if (violation)
    throw new ApiError(
      violation.code,
      `The input violates rule ${violation.code}`,
      violation.details,
    );
}
