/** Collects drizzle-kit's SQL files into one JSON file, which Metro bundles without further configuration. */
import { readFileSync, writeFileSync } from "node:fs";

const MIGRATIONS_DIRECTORY = "src/db/migrations";

const journal: { entries: { idx: number; tag: string }[] } = JSON.parse(
  readFileSync(`${MIGRATIONS_DIRECTORY}/meta/_journal.json`, "utf8"),
);
const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, "0")}`,
    readFileSync(`${MIGRATIONS_DIRECTORY}/${tag}.sql`, "utf8"),
  ]),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify({ journal, migrations }, null, 2)}\n`);
