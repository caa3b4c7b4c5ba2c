import { useMemo } from "react";

import type { MapOverlay } from "@/types/map";
import { createCoverageMask } from "@/utils/offline/coverage-mask";

import { useOfflineCoverage } from "./useOfflineCoverage";

export function useCoverageMask(): MapOverlay {
  const coverage = useOfflineCoverage();
  return useMemo(() => createCoverageMask(coverage), [coverage]);
}
