import { QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai/vanilla";

import { createApi } from "@/api/request";
import { migrateDatabase } from "@/db/migrate";
import type { Platform } from "@/platform/platform";

import { checkConnection } from "./connection/connection-state";
import type { ServiceContext } from "./context";
import { loadSettings } from "./settings/settings";

const contextsByPlatform = new WeakMap<Platform, Promise<ServiceContext>>();

/** Opens and migrates the database and loads the settings, once per platform. A failure is not cached. */
export function loadServiceContext(platform: Platform): Promise<ServiceContext> {
  let context = contextsByPlatform.get(platform);
  if (!context) {
    context = createServiceContext(platform);
    contextsByPlatform.set(platform, context);
    context.catch(() => contextsByPlatform.delete(platform));
  }
  return context;
}

async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  const db = await platform.openDatabase();
  await migrateDatabase(db);
  const context: ServiceContext = {
    platform,
    db,
    api: createApi(platform.apiUrl, platform.fetch, () => void checkConnection(context)),
    store: createStore(),
    // Most queries read SQLite, and the default network mode would pause them offline.
    queryClient: new QueryClient({
      defaultOptions: { queries: { networkMode: "always", retry: false }, mutations: { networkMode: "always" } },
    }),
  };
  await loadSettings(context);
  return context;
}
