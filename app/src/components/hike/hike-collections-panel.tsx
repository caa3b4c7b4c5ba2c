import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COLLECTION_ICONS } from "@/components/collection/collection-icons";
import { CollectionPicker } from "@/components/collection/collection-picker";
import { Text } from "@/components/display/text";
import { Chip } from "@/components/form/chip";
import { Panel } from "@/components/layout/panel";
import { SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import type { Collection } from "@/types/records";

interface Props {
  hikeId: string;
  collections: Collection[];
}

export function HikeCollectionsPanel({ hikeId, collections }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Panel
      title={t("collection.listTitle")}
      action={{ label: t("collection.choose"), icon: "playlist-plus", onPress: () => setIsPickerOpen(true) }}
    >
      {collections.length === 0 ? (
        <Text variant="secondary">{t("collection.purpose")}</Text>
      ) : (
        <View style={styles.chips}>
          {collections.map(({ id, name, kind }) => (
            <Chip
              key={id}
              label={name}
              icon={COLLECTION_ICONS[kind]}
              onPress={() => navigation.navigate("CollectionDetail", { collectionId: id })}
            />
          ))}
        </View>
      )}
      {isPickerOpen && (
        <CollectionPicker
          hikeId={hikeId}
          selectedIds={collections.map((collection) => collection.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginVertical: -SPACING.xs },
});
