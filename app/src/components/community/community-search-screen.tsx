import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/form/search-field";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/status/empty-state";
import { SPACING } from "@/constants/dimensions";
import { MAX_SEARCH_LENGTH } from "@/constants/limits";
import type { ScreenProps } from "@/types/navigation";

import { ReportResults } from "./report-results";

/** Searches on submit only, since each search is a request to the community site. */
export function CommunitySearchScreen({ navigation }: ScreenProps<"CommunitySearch">): ReactElement {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState("");
  const [searchText, setSearchText] = useState("");

  function handleChangeText(text: string): void {
    setInputText(text);
    if (text === "") setSearchText("");
  }

  return (
    <Screen title={t("community.title")} onBack={navigation.goBack}>
      <View style={styles.search}>
        <SearchField
          label={t("community.searchLabel")}
          value={inputText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={handleChangeText}
          onSubmit={() => setSearchText(inputText.trim())}
        />
      </View>
      {searchText === "" ? (
        <EmptyState illustration="camp" title={t("community.introTitle")} message={t("community.introMessage")} />
      ) : (
        <ReportResults key={searchText} searchText={searchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
