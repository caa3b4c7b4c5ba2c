import type { ParseKeys } from "i18next";

import type { IconName } from "@/components/display/icon";
import type { StackParamList, TabName } from "@/types/navigation";

interface TabDefinition {
  name: TabName;
  homeScreen: keyof StackParamList;
  labelKey: Extract<ParseKeys, `common.tabs.${string}`>;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  { name: "MapTab", homeScreen: "MapHome", labelKey: "common.tabs.map", icon: "map-outline", activeIcon: "map" },
  {
    name: "PlanTab",
    homeScreen: "PlanHome",
    labelKey: "common.tabs.plan",
    icon: "compass-outline",
    activeIcon: "compass",
  },
  {
    name: "ArchiveTab",
    homeScreen: "ArchiveHome",
    labelKey: "common.tabs.archive",
    icon: "notebook-outline",
    activeIcon: "notebook",
  },
  {
    name: "SummitsTab",
    homeScreen: "SummitsHome",
    labelKey: "common.tabs.summits",
    icon: "image-filter-hdr-outline",
    activeIcon: "image-filter-hdr",
  },
  {
    name: "SettingsTab",
    homeScreen: "SettingsHome",
    labelKey: "common.tabs.settings",
    icon: "cog-outline",
    activeIcon: "cog",
  },
];
