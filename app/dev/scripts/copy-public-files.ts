/** Copies the files that maplibre-gl and sql.js load by URL into the preview's public directory. */
import { cpSync } from "node:fs";
import { basename, join } from "node:path";

for (const modulePath of ["maplibre-gl/dist/maplibre-gl-worker.mjs", "sql.js/dist/sql-wasm-browser.wasm"]) {
  cpSync(require.resolve(modulePath), join("public", basename(modulePath)));
}
