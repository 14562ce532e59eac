// Usage: tsx dev/tools/servePreview.ts PORT
// Exports the browser preview and serves it, for the browser tests.
import { execFileSync } from "node:child_process";
import { createServer } from "node:http";

import sirv from "sirv";

execFileSync("npx", ["expo", "export", "--platform", "web"], {
  cwd: "dev",
  stdio: "inherit",
});
createServer(sirv("dev/dist")).listen(Number(process.argv[2]), "127.0.0.1");
