import { removeInvisibleCharacters } from './forms/invisibleCharacters';

/** Lowercases, strips accents and collapses spaces, because SQLite folds only ASCII. */
export function normalizeSearchText(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Joins with line breaks, which no query holds, so a match never spans two values. */
export function buildSearchText(values: string[]): string {
  return values.map(normalizeSearchText).join('\n');
}
