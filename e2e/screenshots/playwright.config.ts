import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screenshots.ts",
  outputDir: "../../test-results",
  projects: [
    { name: "light", use: { viewport: PHONE } },
    { name: "dark", use: { viewport: PHONE, colorScheme: "dark" } },
    { name: "spanish", use: { viewport: SMALL_PHONE, locale: "es-ES" } },
    { name: "large-text", use: { viewport: PHONE, isMobile: true } },
  ],
});
