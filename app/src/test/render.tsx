import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { notifyManager } from "@tanstack/react-query";
import { act, renderAsync } from "@testing-library/react-native";
import type { ComponentType, ReactElement } from "react";

import { AppearanceProvider } from "@/components/app/appearance-provider";
import { ServiceProvider } from "@/components/app/service-provider";
import { ModalHost } from "@/components/dialog/modal-host";
import type { ServiceContext } from "@/services/context";

// A query notifies its components from a timer, which may fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

const Stack = createNativeStackNavigator();

/**
 * Renders one screen with the app's providers, above an empty screen named "Previous".
 * `onNavigate` receives `{ name, params }` for each navigation to another screen.
 */
export async function renderScreen(context: ServiceContext, screen: ComponentType<never>, params?: object) {
  const onNavigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  await renderAsync(
    <ServiceProvider context={context}>
      <AppearanceProvider>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: "Previous" }, { name: "Current", params }] }}
          onUnhandledAction={({ payload }) => onNavigate({ name: payload?.name, params: payload?.params })}
        >
          <ModalHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => null}</Stack.Screen>
              <Stack.Screen name="Current" component={screen} />
            </Stack.Navigator>
          </ModalHost>
        </NavigationContainer>
      </AppearanceProvider>
    </ServiceProvider>,
  );
  return { onNavigate, navigationRef };
}

export function renderElement(context: ServiceContext, element: ReactElement) {
  return renderScreen(context, () => element);
}
