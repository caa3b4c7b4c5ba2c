/** The phone's entry point. It also runs without screens, when the system wakes the app for the location task. */
import "intl-pluralrules";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/navigation/app";
import { createDevicePlatform } from "@/platform/device/device-platform";
import { defineLocationTask } from "@/platform/device/expo-location-provider";
import { createLocationTask } from "@/services/recording/location-task";

const platform = createDevicePlatform(process.env.EXPO_PUBLIC_API_URL);

defineLocationTask(createLocationTask(platform));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { platform }));
