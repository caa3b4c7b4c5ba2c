const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

/** Characters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  "’": "'",
};

const normalizedCharacters = { ...PLAIN_SPELLINGS };

/** Removes the differences of case and accents. Each distinct character is decomposed only once. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_CHARACTERS, normalizeCharacter);
}

export function parseSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).match(/\S+/g) ?? [];
}

export function containsAllTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

function normalizeCharacter(character: string): string {
  return (normalizedCharacters[character] ??= character.normalize("NFD").replace(COMBINING_MARKS, ""));
}
