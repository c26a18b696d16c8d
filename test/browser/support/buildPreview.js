import { execFileSync } from "node:child_process";
import path from "node:path";

export const PREVIEW_DIRECTORY = path.resolve("dev/dist");

/** Exports the dev entry for the web into PREVIEW_DIRECTORY, unless SKIP_PREVIEW_BUILD is set. */
export default function buildPreview() {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify", "--max-workers", "2"], {
    cwd: path.dirname(PREVIEW_DIRECTORY),
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
