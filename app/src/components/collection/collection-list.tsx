import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListEntry } from "@/components/archive/list-entry";
import { Button, type ButtonProps } from "@/components/form/button";
import { VirtualList } from "@/components/layout/virtual-list";
import { EmptyState } from "@/components/status/empty-state";
import { ListSkeleton } from "@/components/status/list-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { createCollection } from "@/db/collection-repository";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useCollections } from "@/hooks/collection/useCollections";

import { CollectionDialog } from "./collection-dialog";
import { CollectionRow } from "./collection-row";

export function CollectionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const collectionsQuery = useCollections();
  const [isCreating, setIsCreating] = useState(false);
  const createButton: ButtonProps = { label: t("collection.create"), icon: "plus", onPress: () => setIsCreating(true) };

  function openCollection(collectionId: string): void {
    navigation.navigate("CollectionDetail", { collectionId });
  }

  return (
    <>
      <QueryContent query={collectionsQuery} skeleton={<ListSkeleton />}>
        {(collections) =>
          collections.length === 0 ? (
            <EmptyState
              illustration="camp"
              title={t("collection.empty")}
              message={t("collection.purpose")}
              actions={[createButton]}
            />
          ) : (
            <VirtualList
              data={collections}
              keyExtractor={(collection) => collection.id}
              renderItem={({ item }) => (
                <ListEntry>
                  <CollectionRow collection={item} onPress={() => openCollection(item.id)} />
                </ListEntry>
              )}
              ListHeaderComponent={<Button {...createButton} variant="tonal" />}
            />
          )
        }
      </QueryContent>
      {isCreating && (
        <CollectionDialog
          writeFields={createCollection}
          onSaved={openCollection}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
