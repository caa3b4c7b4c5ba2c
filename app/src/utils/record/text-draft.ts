/** What the user has typed into a field. */
export interface TextDraft {
  /** The stored text that `text` was derived from. */
  baseText: string;
  text: string;
}

/**
 * Returns the text of `draft`. If sync has replaced its base by `storedText`, the result holds the lines of both;
 * the new ones come first, so that the cursor stays at the end of the typed ones.
 */
export function mergeTextDraft({ baseText, text }: TextDraft, storedText: string): string {
  if (storedText === baseText) return text;
  const [baseLines, typedLines, storedLines] = [baseText, text, storedText].map(listLines);
  if (typedLines.every((line) => storedLines.includes(line))) return storedText;
  const newLines = storedLines.filter((line) => !baseLines.includes(line) && !typedLines.includes(line));
  return [...newLines, text].join("\n");
}

function listLines(text: string): string[] {
  return text.split("\n").filter((line) => line !== "");
}
