/** A broken business rule. The app shows `message` as is, whichever side detected it. */
export interface RuleViolation {
  code: string;
  message: string;
}

export class RuleViolationError extends Error {
  readonly code: string;

  constructor(violation: RuleViolation) {
    super(violation.message);
    this.name = 'RuleViolationError';
    this.code = violation.code;
  }
}

/** Throws the result of a `validate…` function unless it is null. */
export function assertValid(violation: RuleViolation | null): void {
  if (violation) {
    throw new RuleViolationError(violation);
  }
}
