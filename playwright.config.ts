import { execFileSync } from "node:child_process";
import { tmpdir } from "node:os";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const appPort = process.env.E2E_APP_PORT ?? "8190";
const apiPort = "8189";
const appUrl = `http://127.0.0.1:${appPort}`;
export const API_URL = `http://127.0.0.1:${apiPort}`;

const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ??
    "postgresql://postgres:postgres@127.0.0.1:5432",
);
databaseUrl.pathname = "/longhand_e2e";

export default defineConfig({
  testDir: "e2e",
  projects: [
    { name: "behavior", testMatch: "*.spec.ts" },
    // Visiting every screen checks its accessible names and its console output.
    {
      name: "screens",
      testMatch: "*.screenshots.ts",
      use: { viewport: { width: 390, height: 844 } },
    },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: appUrl,
    actionTimeout: 20_000,
    locale: "en-US",
    viewport: { width: 1280, height: 900 },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    },
  },
  webServer: [
    {
      command: "poetry -C server run python -m dev",
      cwd: __dirname,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      env: {
        PORT: apiPort,
        DATABASE_URL: databaseUrl.href,
        ARCHIVE_DIRECTORY: path.join(tmpdir(), "longhand-e2e-archives"),
      },
    },
    {
      command: `tsx dev/tools/servePreview.ts ${appPort}`,
      cwd: __dirname,
      url: appUrl,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      timeout: 900_000,
    },
  ],
});
