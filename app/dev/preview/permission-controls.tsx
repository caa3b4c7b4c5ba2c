import type { ReactElement } from "react";

import type { LocationPermission } from "@/types/location";

import { CheckboxField, SelectField, usePolledValue } from "./control-fields";
import type { PreviewPlatform } from "./preview-platform";

interface Props {
  platform: PreviewPlatform;
}

const PERMISSION_OPTIONS: [LocationPermission, string][] = [
  ["always", "Always"],
  ["whileUsing", "While using"],
  ["denied", "Denied"],
];

export function PermissionControls({ platform: { location, notifier } }: Props): ReactElement {
  const notificationCount = usePolledValue(() => notifier.history.length);
  const lastNotification = notifier.history.at(-1);
  return (
    <section>
      <h2>Permissions</h2>
      <SelectField
        label="Location"
        options={PERMISSION_OPTIONS}
        getValue={() => location.promptAnswer}
        onChange={(permission) => location.setPermission(permission)}
      />
      <CheckboxField
        label="Precise location"
        getValue={() => location.access.isPrecise}
        onChange={(isPrecise) => Object.assign(location.access, { isPrecise })}
      />
      <CheckboxField
        label="Location services"
        getValue={() => location.access.areServicesEnabled}
        onChange={(areServicesEnabled) => Object.assign(location.access, { areServicesEnabled })}
      />
      <CheckboxField
        label="Notifications"
        getValue={() => !notifier.isDenied}
        onChange={(isAllowed) => Object.assign(notifier, { isDenied: !isAllowed })}
      />
      {lastNotification && (
        <output>
          Notification {notificationCount}: <b>{lastNotification.title}</b> {lastNotification.body}
        </output>
      )}
    </section>
  );
}
