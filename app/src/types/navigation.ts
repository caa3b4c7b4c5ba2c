import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { LatLon } from "./geo";

export type StackParamList = {
  MapHome: undefined;

  PlanHome: undefined;
  RouteEditor: { routeId?: string; destination?: LatLon & { name: string | null } } | undefined;
  RouteDetail: { routeId: string };
  CommunitySearch: undefined;

  ArchiveHome: undefined;
  HikeReview: { hikeId: string };
  HikeDetail: { hikeId: string };
  CollectionDetail: { collectionId: string };
  CollectionMembers: { collectionId: string };

  ImportPreview: { importId: string };
  ImportTrack: { importId: string; candidateId: string };

  OfflineAreas: undefined;
  OfflineAreaPicker: undefined;

  SummitsHome: undefined;
  SummitDetail: { summitId: string };

  SettingsHome: undefined;
  About: undefined;
  SyncSetup: undefined;
};

export type TabName = "MapTab" | "PlanTab" | "ArchiveTab" | "SummitsTab" | "SettingsTab";

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
