const SPACE_BEFORE_UNIT = /(\d) (?=(?:km|mi|h|min|am|pm|MB|days?|nights?|stops?)\b)/g;

/** Returns `text` with a non-breaking space between each number and its unit. */
export function insertNonBreakingSpaces(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
}
