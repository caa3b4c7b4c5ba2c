/** The phone's entry point. It also runs without screens, when the system wakes the app for the location task. */
import "intl-pluralrules";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/navigation/app";
import { createDevicePlatform } from "@/platform/device/device-platform";

const platform = createDevicePlatform(process.env.EXPO_PUBLIC_API_URL);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { platform }));
