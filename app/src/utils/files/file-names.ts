/** At four UTF-8 bytes each, this leaves room for a suffix within the 255 bytes that file systems allow. */
const MAX_STEM_CHARACTER_COUNT = 56;

/** Everything else is reserved by a file system or by URI syntax, or is invisible. */
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}_,.()'+–-]+/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const DEFAULT_STEM = "Cairnbook";

/** The last component of `path`. */
export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Turns `title` into a file name without extension that every file system accepts. */
export function createFileStem(title: string): string {
  const safeCharacters = [...title.normalize("NFC").replace(UNSAFE_CHARACTERS_PATTERN, " ")];
  const stem = safeCharacters
    .slice(0, MAX_STEM_CHARACTER_COUNT)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(WINDOWS_DEVICE_NAME_PATTERN, "$1_");
  return stem || DEFAULT_STEM;
}

/** One stem per title. Equal ones are numbered, ignoring case, as the file systems of Windows and macOS do. */
export function createUniqueFileStems(titles: string[]): string[] {
  const usedKeys = new Set<string>();
  return titles.map(createFileStem).map((stem) => {
    let uniqueStem = stem;
    for (let number = 2; usedKeys.has(uniqueStem.toLowerCase()); number++) uniqueStem = `${stem} (${number})`;
    usedKeys.add(uniqueStem.toLowerCase());
    return uniqueStem;
  });
}
