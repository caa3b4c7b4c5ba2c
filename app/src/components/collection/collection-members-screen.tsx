import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HikeList } from "@/components/archive/hike-list";
import { HikeRow } from "@/components/archive/hike-row";
import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { useCollectionDetails } from "@/hooks/collection/useCollectionDetails";
import { useSetMembership } from "@/hooks/collection/useSetMembership";
import type { ScreenProps } from "@/types/navigation";

/** Chooses the hikes of a collection. Each tap is saved at once. */
export function CollectionMembersScreen({ navigation, route }: ScreenProps<"CollectionMembers">): ReactElement {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const setMembership = useSetMembership();
  const memberIds = new Set(useCollectionDetails(collectionId).data?.hikes.map((hike) => hike.id));
  return (
    <Screen
      title={memberIds.size > 0 ? t("collection.chosenCount", { count: memberIds.size }) : t("collection.chooseHikes")}
      onBack={navigation.goBack}
      footer={<Button label={t("common.actions.done")} icon="check" onPress={navigation.goBack} />}
    >
      <HikeList
        renderRow={(hike) => (
          <HikeRow
            hike={hike}
            isChecked={memberIds.has(hike.id)}
            onPress={() => setMembership({ collectionId, hikeId: hike.id, isMember: !memberIds.has(hike.id) })}
          />
        )}
      />
    </Screen>
  );
}
