import type { TFunction } from "i18next";
import { z } from "zod";

type Credentials = Record<"serverUrl" | "username" | "password", string>;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;

/** The rules of the set-up form. A `serverUrl` without a scheme gets "https://". */
export function createCredentialsSchema(t: TFunction): z.ZodType<Credentials, Credentials> {
  const serverUrl = z
    .string()
    .trim()
    .min(1, t("sync.setup.serverUrlRequired"))
    .transform((text) => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
    .pipe(z.url(t("sync.setup.serverUrlInvalid")))
    .transform((text) => new URL(text))
    .refine((url) => url.protocol === "https:", t("sync.setup.httpsRequired"))
    // An e-mail address in this field would send the password to the mail provider.
    .refine((url) => url.username === "", t("sync.setup.serverUrlInvalid"))
    .transform((url) => url.origin + url.pathname);
  return z.object({
    serverUrl,
    username: z.string().trim().min(1, t("sync.setup.usernameRequired")),
    password: z.string().min(1, t("sync.setup.passwordRequired")),
  });
}
