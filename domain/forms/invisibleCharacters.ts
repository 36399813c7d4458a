// Direction marks, zero-width spaces and soft hyphens, which chat apps add to copied text.
// The joiners U+200C and U+200D stay, because emoji and some scripts need them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}
