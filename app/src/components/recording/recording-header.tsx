import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { SPACING } from "@/constants/dimensions";
import { useBoundRoute } from "@/hooks/recording/useBoundRoute";
import type { Recording } from "@/utils/recording/recording";

import { PhotoButton } from "./photo-button";
import { WeatherSheet } from "./weather-sheet";

interface Props {
  recording: Recording;
  isProfileOpen: boolean;
  onToggleProfile(): void;
}

/** The panel's first row: the status, the route's name and the secondary actions. */
export function RecordingHeader({ recording, isProfileOpen, onToggleProfile }: Props): ReactElement {
  const { t } = useTranslation();
  const routeName = useBoundRoute()?.route.name;
  const [isWeatherOpen, setIsWeatherOpen] = useState(false);
  const isPaused = recording.status === "paused";
  return (
    <View style={styles.header}>
      <View>
        <Badge
          label={t(`recording.status.${recording.status}`)}
          tone={isPaused ? "neutral" : "highlight"}
          icon={isPaused ? "pause" : "record"}
        />
      </View>
      <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
        {routeName}
      </Text>
      {recording.weather.warnings.length > 0 && (
        <IconButton
          icon="weather-lightning-rainy"
          color="error"
          label={t("recording.actions.showWeather")}
          onPress={() => setIsWeatherOpen(true)}
        />
      )}
      <PhotoButton hikeId={recording.hikeId} />
      <IconButton
        icon={isProfileOpen ? "chevron-down" : "chart-line"}
        label={t(isProfileOpen ? "recording.actions.hideProfile" : "recording.actions.showProfile")}
        onPress={onToggleProfile}
      />
      {isWeatherOpen && <WeatherSheet weather={recording.weather} onClose={() => setIsWeatherOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last icon, not its touch target, lines up with the panel's padding.
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  name: { flex: 1, paddingLeft: SPACING.sm },
});
