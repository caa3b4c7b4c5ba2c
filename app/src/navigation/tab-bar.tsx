import { BottomTabBar, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RecordingBar } from "@/components/recording/recording-bar";
import { useRecording } from "@/hooks/recording/useRecording";

/** The tab bar, below the recording bar on every screen but the map. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, navigation } = props;
  const recording = useRecording();
  const tab = state.routes[state.index];
  const isMapVisible = tab.name === "MapTab" && (getFocusedRouteNameFromRoute(tab) ?? "MapHome") === "MapHome";
  return (
    <>
      {recording && !isMapVisible && (
        <RecordingBar
          recording={recording}
          onPress={() => navigation.navigate("MapTab", { screen: "MapHome", pop: true })}
        />
      )}
      <BottomTabBar {...props} />
    </>
  );
}
