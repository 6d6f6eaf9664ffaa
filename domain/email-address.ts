const MAX_EMAIL_ADDRESS_LENGTH = 254;

/** One bare address with a dotted domain: no display name, list separator or quoting. */
const EMAIL_ADDRESS_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export function normalizeEmailAddress(text: string): string {
  return text.trim().toLowerCase();
}

/** Ignores case and surrounding spaces. */
export function isEmailAddress(text: string): boolean {
  const address = normalizeEmailAddress(text);
  return address.length <= MAX_EMAIL_ADDRESS_LENGTH && EMAIL_ADDRESS_PATTERN.test(address);
}
