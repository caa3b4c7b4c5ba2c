import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/display/icon";
import { SIZE } from "@/constants/dimensions";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useIncomingFiles } from "@/hooks/import/useIncomingFiles";
import type { TabParamList } from "@/types/navigation";

import { TabBar } from "./tab-bar";
import { TabStack } from "./tab-stack";
import { TABS } from "./tabs";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useIncomingFiles();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        // Five enlarged labels do not fit side by side. iOS shows them enlarged on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { ...TEXT_VARIANTS.caption, fontWeight: "normal" },
        tabBarStyle: { height: SIZE.tabBar + insets.bottom },
      }}
    >
      {TABS.map(({ name, homeScreen, labelKey, icon, activeIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (focused ? <Icon name={activeIcon} color="primary" /> : <Icon name={icon} />),
          }}
        >
          {() => <TabStack homeScreen={homeScreen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
