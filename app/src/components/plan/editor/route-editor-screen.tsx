import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { useLayoutSize } from "@/hooks/app/useLayoutSize";
import { useDefaultCamera } from "@/hooks/map/useDefaultCamera";
import { useRoute } from "@/hooks/plan/useRoute";
import type { ScreenProps } from "@/types/navigation";

import { RouteEditor } from "./route-editor";

/** Mounts the editor once its route, its camera and its size are known. */
export function RouteEditorScreen({ navigation, route: { params } }: ScreenProps<"RouteEditor">): ReactElement {
  const { t } = useTranslation();
  const { width, height, onLayout } = useLayoutSize();
  const routeQuery = useRoute(params?.routeId ?? null);
  const defaultCamera = useDefaultCamera();

  if (routeQuery.data === undefined || !defaultCamera) {
    return (
      <Screen title={t("plan.detail.title")} onBack={navigation.goBack}>
        <QueryContent query={routeQuery} skeleton={<DetailSkeleton />}>
          {() => <DetailSkeleton />}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <View testID="route-editor" style={styles.screen} onLayout={onLayout}>
      {height > 0 && (
        <RouteEditor
          savedRoute={routeQuery.data}
          destination={params?.destination}
          defaultCamera={defaultCamera}
          size={{ width, height }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
