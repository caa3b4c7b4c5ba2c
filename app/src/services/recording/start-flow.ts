/** The prompts and explanations between a tap on Record and the start of the recording. */
import { atom } from "jotai/vanilla";

import type { ServiceContext } from "@/services/context";
import { refreshLocationAccess, requestForegroundAccess } from "@/services/location/location-access";
import type { AccessProblem, LocationAccess } from "@/types/location";
import { findAccessProblem } from "@/utils/location/access";

import { requestNotificationPermission } from "./notifications";
import { dismissAlert, startRecording } from "./recorder";

/** Each step but "pending" waits for the user's answer in a dialog. */
export type StartStep = "pending" | AccessProblem | "disclosure" | "whileUsing" | "failed";

export const startFlowAtom = atom<{ routeId: string | null; step: StartStep } | null>(null);

export function requestRecordingStart(context: ServiceContext, routeId: string | null): Promise<void> {
  return runStep(context, routeId, async () =>
    startIfAllowed(context, routeId, await requestForegroundAccess(context), "disclosure"),
  );
}

/** Google Play requires the disclosure before the prompt for background location. */
export function acceptDisclosure(context: ServiceContext, routeId: string | null): Promise<void> {
  return runStep(context, routeId, async () => {
    await context.platform.location.requestBackgroundPermission();
    return startIfAllowed(context, routeId, await refreshLocationAccess(context), "whileUsing");
  });
}

export function declineDisclosure({ store }: ServiceContext, routeId: string | null): void {
  store.set(startFlowAtom, { routeId, step: "whileUsing" });
}

export function acceptGapWarning(context: ServiceContext, routeId: string | null): Promise<void> {
  return runStep(context, routeId, async () => {
    await startWithNotifications(context, routeId);
    dismissAlert(context, { kind: "whileUsing" });
    return null;
  });
}

export function cancelRecordingStart({ store }: ServiceContext): void {
  store.set(startFlowAtom, null);
}

/** Publishes the step that `findNextStep` returns; null ends the flow. A call during another one is ignored. */
async function runStep(
  { store }: ServiceContext,
  routeId: string | null,
  findNextStep: () => Promise<StartStep | null>,
): Promise<void> {
  if (store.get(startFlowAtom)?.step === "pending") return;
  store.set(startFlowAtom, { routeId, step: "pending" });
  const step = await findNextStep().catch(() => "failed" as const);
  store.set(startFlowAtom, step && { routeId, step });
}

async function startIfAllowed(
  context: ServiceContext,
  routeId: string | null,
  access: LocationAccess,
  whileUsingStep: StartStep,
): Promise<StartStep | null> {
  const problem = findAccessProblem(access);
  if (problem) return problem;
  if (access.permission === "whileUsing") return whileUsingStep;
  await startWithNotifications(context, routeId);
  return null;
}

async function startWithNotifications(context: ServiceContext, routeId: string | null): Promise<void> {
  await requestNotificationPermission(context);
  await startRecording(context, routeId);
}
