/** Pure queries on the results of an import, and the user's edits to them. */
import type { FileResult, ImportCandidate, ImportTarget } from "./import-types";

export function listFileCandidates({ candidates, mergedCandidate, isMerged }: FileResult): ImportCandidate[] {
  return isMerged && mergedCandidate ? [mergedCandidate] : candidates;
}

export function listCandidates(results: FileResult[]): ImportCandidate[] {
  return results.flatMap(listFileCandidates);
}

export function listSelectedCandidates(results: FileResult[]): ImportCandidate[] {
  return listCandidates(results).filter((candidate) => candidate.isSelected);
}

export function editCandidate(
  results: FileResult[],
  candidateId: string,
  changes: Partial<ImportCandidate>,
): FileResult[] {
  return mapCandidates(results, (candidate) =>
    candidate.id === candidateId ? { ...candidate, ...changes } : candidate,
  );
}

/** A duplicate is only ever selected on its own. */
export function selectAll(results: FileResult[]): FileResult[] {
  return mapCandidates(results, (candidate) => (candidate.duplicate ? candidate : { ...candidate, isSelected: true }));
}

export function deselectAll(results: FileResult[]): FileResult[] {
  return mapCandidates(results, (candidate) => ({ ...candidate, isSelected: false }));
}

/** A track without a date stays a planned route. */
export function setAllTargets(results: FileResult[], target: ImportTarget): FileResult[] {
  return mapCandidates(results, (candidate) => (candidate.localDate ? { ...candidate, target } : candidate));
}

export function setMerged(results: FileResult[], resultId: string, isMerged: boolean): FileResult[] {
  return results.map((result) => (result.id === resultId ? { ...result, isMerged } : result));
}

function mapCandidates(results: FileResult[], edit: (candidate: ImportCandidate) => ImportCandidate): FileResult[] {
  return results.map((result) => ({
    ...result,
    candidates: result.candidates.map(edit),
    mergedCandidate: result.mergedCandidate && edit(result.mergedCandidate),
  }));
}
