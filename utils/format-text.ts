/** Joins the non-empty `parts`: `A1210 · Wet well`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `Maria Ortiz` as `MO` */
export function formatInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0]}${lastInitial}`.toUpperCase();
}

/** Returns the message of the innermost cause; a database error's own message is its SQL. */
export function formatErrorCause(error: Error): string {
  return error.cause instanceof Error ? formatErrorCause(error.cause) : error.message;
}
