import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation, type CompositeNavigationProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { StackParamList, TabParamList } from "@/types/navigation";

type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

/** Navigates within the current tab's stack, or to another tab. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
