import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import type { CloudCredentials } from "@/platform/cloud-store";

/** Runs `runTask` against an empty WsgiDAV server with a self-signed certificate. */
export async function runWithWebDavServer(
  port: number,
  runTask: (credentials: CloudCredentials) => Promise<void>,
): Promise<void> {
  const server = spawn("poetry", ["run", "python", "-m", "dev.webdav", "--port", String(port)], {
    cwd: join(__dirname, "../../../server"),
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exit = once(server, "exit");
  let errorOutput = "";
  server.stderr.on("data", (chunk) => (errorOutput += chunk));
  try {
    const [firstOutput] = await Promise.race([once(server.stdout, "data"), exit]);
    const [, serverUrl, username, password] =
      /at (\S+), user name (\S+), password (\S+)/.exec(String(firstOutput)) ?? [];
    if (!serverUrl) throw new Error(`The WebDAV server did not start on port ${port}:\n${errorOutput}`);
    await runTask({ serverUrl, username, password });
  } finally {
    server.kill();
    await exit;
  }
}
