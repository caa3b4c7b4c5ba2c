import type { QueryClient } from "@tanstack/react-query";
import type { createStore } from "jotai/vanilla";

import type { Api } from "@/api/request";
import type { Platform } from "@/platform/platform";
import type { Database } from "@/types/database";

/** The first parameter of every service function. Screens and the background location task share one instance. */
export interface ServiceContext {
  platform: Platform;
  db: Database;
  api: Api;
  /** Holds the atoms through which services publish their state. */
  store: ReturnType<typeof createStore>;
  queryClient: QueryClient;
}
