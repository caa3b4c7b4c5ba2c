const COMBINING_MARKS = /[\u0300-\u036f]/g;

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
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

/** Removes the differences of case and accents. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(SPECIAL_CHARACTERS, (character) => PLAIN_SPELLINGS[character]);
}

export function parseSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).match(/\S+/g) ?? [];
}

export function containsAllTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
