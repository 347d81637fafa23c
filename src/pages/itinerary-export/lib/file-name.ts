// File systems allow 255 bytes a name, and a character takes up to four.
const MAX_CHARACTER_COUNT = 56;

/** Returns a file name, without an extension, that every file system and share target accepts. */
export function buildFileBaseName(title: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  return [...words.join(' ')].slice(0, MAX_CHARACTER_COUNT).join('').trim() || 'Saltbush trip';
}
