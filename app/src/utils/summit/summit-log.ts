import type { LoggedSummit, YearCount } from "@/types/archive";
import { containsAllTerms, normalizeSearchText, parseSearchTerms } from "@/utils/archive/search";

export const SUMMIT_ORDERS = ["latest", "highest", "mostClimbed", "name"] as const;
export type SummitOrder = (typeof SUMMIT_ORDERS)[number];

type Comparator = (first: LoggedSummit, second: LoggedSummit) => number;

/** `summits` must be sorted by elevation, highest first; that order breaks the ties of the others. */
export function sortSummits(summits: LoggedSummit[], order: SummitOrder, language: string): LoggedSummit[] {
  const collator = new Intl.Collator(language);
  const comparators: Record<SummitOrder, Comparator> = {
    latest: (first, second) => Date.parse(second.lastDate) - Date.parse(first.lastDate),
    highest: () => 0,
    mostClimbed: (first, second) => second.ascentCount - first.ascentCount,
    name: (first, second) =>
      first.name === null || second.name === null
        ? Number(first.name === null) - Number(second.name === null)
        : collator.compare(first.name, second.name),
  };
  return [...summits].sort(comparators[order]);
}

export function searchSummits(summits: LoggedSummit[], searchText: string): LoggedSummit[] {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return summits;
  return summits.filter((summit) => containsAllTerms(normalizeSearchText(summit.name ?? ""), terms));
}

/** Adds a count of 0 for each year between those of `yearCounts`, which must be in ascending order. */
export function fillMissingYears(yearCounts: YearCount[]): YearCount[] {
  return yearCounts.flatMap(({ year, count }, index) => {
    const nextYear = yearCounts.at(index + 1)?.year ?? year + 1;
    return Array.from({ length: nextYear - year }, (_, offset) => ({
      year: year + offset,
      count: offset === 0 ? count : 0,
    }));
  });
}
