import type { Database } from "@/types/database";
import { createRandomId } from "@/utils/record/ids";

import { device } from "./schema/device";

/** Returns the id of this installation, and creates it on first use. */
export function getDeviceId(db: Database): string {
  const storedDevice = db.select().from(device).get();
  if (storedDevice) return storedDevice.id;
  const id = createRandomId();
  db.insert(device).values({ id }).run();
  return id;
}
