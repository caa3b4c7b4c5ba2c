/** Starts the API's dev entry, Metro for a phone's development build, and the browser preview. */
import { networkInterfaces } from "node:os";

import concurrently from "concurrently";

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ?? "localhost";
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`;
// Expo needs none of its online services to serve a project.
const env = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
  EXPO_PUBLIC_API_URL: apiUrl,
};

console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
console.log(`Phone:   http://${findLanAddress()}:${METRO_PORT} (API at ${apiUrl})\n`);

concurrently(
  [
    { name: "api", command: `poetry -C server run python -m dev --host 0.0.0.0 --port ${API_PORT}` },
    { name: "phone", command: `npm run start -w cairnbook-app -- --port ${METRO_PORT}`, env },
    { name: "preview", command: `npm run start -w cairnbook-preview -- --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
).result.catch(() => process.exit(1));
