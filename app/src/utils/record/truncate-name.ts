import { MAX_NAME_LENGTH } from "@/constants/limits";

/** Appends `suffix`, and cuts `name` so that the result has at most MAX_NAME_LENGTH code units. */
export function truncateName(name: string, suffix = ""): string {
  // The cut must not leave half of a surrogate pair.
  return name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, "") + suffix;
}
