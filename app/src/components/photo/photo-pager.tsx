import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/form/icon-button";
import { DARK_COLORS } from "@/constants/colors";
import { RADIUS_ROUND, SPACING } from "@/constants/dimensions";
import { useLayoutSize } from "@/hooks/app/useLayoutSize";
import type { Photo } from "@/types/records";

import { ZoomablePhoto } from "./zoomable-photo";

interface Props {
  /** Its length must not change while the pager is mounted. */
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

/** The visible page and one on each side. */
const RENDERED_PAGE_COUNT = 3;

/** One photo a page. The arrows serve those who cannot swipe. */
export function PhotoPager({ photos, index, onIndexChange }: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const { width, height, onLayout } = useLayoutSize();

  function showPage(pageIndex: number): void {
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }

  return (
    <View onLayout={onLayout} style={styles.pager}>
      {width > 0 && (
        <FlatList
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          keyboardDismissMode="on-drag"
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={RENDERED_PAGE_COUNT}
          getItemLayout={(_, itemIndex) => ({ length: width, offset: width * itemIndex, index: itemIndex })}
          onScroll={({ nativeEvent }) => onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
          renderItem={({ item }) => <ZoomablePhoto photo={item} width={width} height={height} />}
          style={StyleSheet.absoluteFill}
        />
      )}
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          label={t("photo.previous")}
          onPress={() => showPage(index - 1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {index < photos.length - 1 && (
        <IconButton
          icon="chevron-right"
          label={t("photo.next")}
          onPress={() => showPage(index + 1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, justifyContent: "center" },
  arrow: { position: "absolute", borderRadius: RADIUS_ROUND, backgroundColor: DARK_COLORS.backdrop },
  previous: { left: SPACING.sm },
  next: { right: SPACING.sm },
});
