const MAX_TEXT_LENGTH = 100;

/** Limits a camera's text in length, and makes it safe for PostgreSQL, logs and terminals. */
export function sanitizeText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  // Control characters, format characters such as bidirectional overrides, and lone surrogates.
  return text
    .slice(0, maxLength)
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]+/gu, ' ')
    .trim();
}

/** A token goes back to the camera unchanged, so it is checked instead of sanitised. */
export function isStorableToken(token: string): boolean {
  return token === sanitizeText(token);
}
