import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Chip } from "@/components/form/chip";
import { Screen } from "@/components/layout/screen";
import { VirtualList } from "@/components/layout/virtual-list";
import { EmptyState } from "@/components/status/empty-state";
import { ListSkeleton } from "@/components/status/list-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { SPACING } from "@/constants/dimensions";
import { useRoutes } from "@/hooks/plan/useRoutes";
import type { ScreenProps } from "@/types/navigation";

import { RouteCard } from "./route-card";

export function PlanScreen({ navigation }: ScreenProps<"PlanHome">): ReactElement {
  const { t } = useTranslation();
  const routesQuery = useRoutes();
  const hasRoutes = Boolean(routesQuery.data?.length);
  const openEditor = (): void => navigation.navigate("RouteEditor");

  return (
    <Screen
      title={t("common.tabs.plan")}
      footer={hasRoutes && <Button icon="plus" label={t("plan.newRoute")} onPress={openEditor} />}
    >
      <View style={styles.shortcuts}>
        <Chip icon="magnify" label={t("community.title")} onPress={() => navigation.navigate("CommunitySearch")} />
        <Chip icon="download" label={t("offline.title")} onPress={() => navigation.navigate("OfflineAreas")} />
      </View>
      <QueryContent query={routesQuery} skeleton={<ListSkeleton />}>
        {(routes) =>
          hasRoutes ? (
            <VirtualList
              data={routes}
              keyExtractor={(route) => route.id}
              ListHeaderComponent={
                <Text role="heading" variant="label" style={styles.count}>
                  {t("plan.routeCount", { count: routes.length })}
                </Text>
              }
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <RouteCard route={item} onPress={() => navigation.navigate("RouteDetail", { routeId: item.id })} />
                </View>
              )}
            />
          ) : (
            <EmptyState
              illustration="route"
              title={t("plan.emptyTitle")}
              message={t("plan.emptyMessage")}
              actions={[{ icon: "plus", label: t("plan.createRoute"), onPress: openEditor }]}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, paddingHorizontal: SPACING.md },
  count: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  item: { paddingTop: SPACING.sm },
});
