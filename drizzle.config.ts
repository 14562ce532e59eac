import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  casing: "snake_case",
  schema: "src/common/database/schema.ts",
  out: "src/common/database/migrations",
});
