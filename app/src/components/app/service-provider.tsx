import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import type { ReactElement, ReactNode } from "react";

import { ServiceReactContext } from "@/hooks/app/useServiceContext";
import type { ServiceContext } from "@/services/context";

interface Props {
  context: ServiceContext;
  children: ReactNode;
}

export function ServiceProvider({ context, children }: Props): ReactElement {
  return (
    <ServiceReactContext value={context}>
      <StoreProvider store={context.store}>
        <QueryClientProvider client={context.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </ServiceReactContext>
  );
}
