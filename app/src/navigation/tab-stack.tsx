import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { ArchiveScreen } from "@/components/archive/archive-screen";
import { CollectionDetailScreen } from "@/components/collection/collection-detail-screen";
import { CollectionMembersScreen } from "@/components/collection/collection-members-screen";
import { CommunitySearchScreen } from "@/components/community/community-search-screen";
import { HikeScreen } from "@/components/hike/hike-screen";
import { ImportPreviewScreen } from "@/components/import/import-preview-screen";
import { ImportTrackScreen } from "@/components/import/import-track-screen";
import { MapScreen } from "@/components/map/map-screen";
import { AreaPickerScreen } from "@/components/offline/area-picker-screen";
import { OfflineAreasScreen } from "@/components/offline/offline-areas-screen";
import { RouteDetailScreen } from "@/components/plan/detail/route-detail-screen";
import { RouteEditorScreen } from "@/components/plan/editor/route-editor-screen";
import { PlanScreen } from "@/components/plan/plan-screen";
import { AboutScreen } from "@/components/settings/about-screen";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { ScreenErrorBoundary } from "@/components/status/screen-error-boundary";
import { SummitDetailScreen } from "@/components/summit/summit-detail-screen";
import { SummitsScreen } from "@/components/summit/summits-screen";
import { SyncSetupScreen } from "@/components/sync/sync-setup-screen";
import type { StackParamList } from "@/types/navigation";

interface Props {
  homeScreen: keyof StackParamList;
}

const Stack = createNativeStackNavigator<StackParamList>();

/** Every tab's stack knows every screen, so that following a link stays in that tab's history. */
export function TabStack({ homeScreen }: Props): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={homeScreen}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Stack.Screen name="MapHome" component={MapScreen} />

      <Stack.Screen name="ArchiveHome" component={ArchiveScreen} />
      <Stack.Screen name="HikeReview" component={HikeScreen} />
      <Stack.Screen name="HikeDetail" component={HikeScreen} />
      <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
      <Stack.Screen name="CollectionMembers" component={CollectionMembersScreen} />

      <Stack.Screen name="SummitsHome" component={SummitsScreen} />
      <Stack.Screen name="SummitDetail" component={SummitDetailScreen} />

      <Stack.Screen name="PlanHome" component={PlanScreen} />
      {/* The swipe that goes back on iOS would compete with panning the map and dragging waypoints. */}
      <Stack.Screen name="RouteEditor" component={RouteEditorScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="CommunitySearch" component={CommunitySearchScreen} />

      <Stack.Screen name="OfflineAreas" component={OfflineAreasScreen} />
      <Stack.Screen name="OfflineAreaPicker" component={AreaPickerScreen} options={{ gestureEnabled: false }} />

      <Stack.Screen name="SettingsHome" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="SyncSetup" component={SyncSetupScreen} />

      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} getId={({ params }) => params.importId} />
      <Stack.Screen name="ImportTrack" component={ImportTrackScreen} />
    </Stack.Navigator>
  );
}
