import type { ReactElement } from "react";

import { useCloudAccount } from "@/hooks/sync/useCloudAccount";

import { SyncSetupForm } from "./sync-setup-form";

export function SyncSetupScreen(): ReactElement {
  const { data: account = null, isPending } = useCloudAccount();
  // The form reads `account` when it mounts. An unreadable secret storage gives an empty form.
  return <SyncSetupForm key={String(isPending)} account={account} />;
}
