import { queryKeys } from "@/constants/query-keys";
import type { CloudAccount } from "@/platform/cloud-store";
import type { ServiceContext } from "@/services/context";

const ACCOUNT_KEY = "cloudAccount";

export async function loadAccount({ platform }: ServiceContext): Promise<CloudAccount | null> {
  return JSON.parse((await platform.secretStorage.getItem(ACCOUNT_KEY)) ?? "null");
}

/** An `account` of null deletes the stored one. */
export async function saveAccount(
  { platform, queryClient }: ServiceContext,
  account: CloudAccount | null,
): Promise<void> {
  if (account) await platform.secretStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
  else await platform.secretStorage.removeItem(ACCOUNT_KEY);
  queryClient.setQueryData(queryKeys.cloudAccount, account);
}
