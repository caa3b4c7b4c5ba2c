import { createContext, use } from "react";

import type { ServiceContext } from "@/services/context";

export const ServiceReactContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = use(ServiceReactContext);
  if (!context) throw new Error("useServiceContext must be called inside ServiceProvider.");
  return context;
}
