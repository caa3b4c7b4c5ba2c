import { atom } from "jotai/vanilla";
import { z } from "zod";

import { OFF_ROUTE_THRESHOLD_M } from "@/constants/limits";
import type { ServiceContext } from "@/services/context";
import type { Settings } from "@/types/settings";

const STORAGE_KEY = "settings";

/** A missing or invalid field takes its default and leaves the other fields as they are. */
const settingsSchema: z.ZodType<Settings> = z.object({
  units: z.enum(["metric", "imperial"]).catch("metric"),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  weatherOn: z.boolean().catch(true),
  offRouteOn: z.boolean().catch(true),
  offRouteThresholdM: z
    .int()
    .min(OFF_ROUTE_THRESHOLD_M.min)
    .max(OFF_ROUTE_THRESHOLD_M.max)
    .catch(OFF_ROUTE_THRESHOLD_M.default),
  mapLayers: z
    .object({ relief: z.boolean(), slope: z.boolean(), pois: z.boolean(), zones: z.boolean() })
    .catch({ relief: true, slope: false, pois: true, zones: true }),
  lastMapCamera: z
    .object({ center: z.object({ lat: z.number(), lon: z.number() }), zoom: z.number(), bearing: z.number() })
    .nullable()
    .catch(null),
  hasAcceptedSafetyNotice: z.boolean().catch(false),
  isSyncEnabled: z.boolean().catch(false),
  lastSyncAt: z.int().nullable().catch(null),
});

export const settingsAtom = atom<Settings>(settingsSchema.parse({}));

export async function loadSettings({ platform, store }: ServiceContext): Promise<void> {
  const storedText = await platform.settingsStorage.getItem(STORAGE_KEY);
  store.set(settingsAtom, settingsSchema.parse(JSON.parse(storedText ?? "{}")));
}

export async function updateSettings({ platform, store }: ServiceContext, changes: Partial<Settings>): Promise<void> {
  const settings = { ...store.get(settingsAtom), ...changes };
  store.set(settingsAtom, settings);
  await platform.settingsStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
