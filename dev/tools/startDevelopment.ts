// Starts the backup server and Metro: for the browser preview, or with --phone
// for a development build. The app keeps running when the server cannot start.
import { spawn } from "node:child_process";

const isForPhone = process.argv.includes("--phone");

const server = spawn("poetry", ["-C", "server", "run", "python", "-m", "dev"], {
  stdio: ["ignore", "inherit", "inherit"],
  // A phone reaches the server over the local network.
  env: { HOST: isForPhone ? "0.0.0.0" : "127.0.0.1", ...process.env },
});
server.on("error", ({ message }) =>
  console.error(`Backup server did not start: ${message}; install Poetry`),
);

const metro = spawn(
  "expo",
  ["start", "dev", isForPhone ? "--dev-client" : "--web"],
  { stdio: "inherit" },
);
metro.on("exit", (exitCode) => {
  server.kill();
  process.exitCode = exitCode ?? 0;
});

for (const signal of ["SIGINT", "SIGTERM"] as const) {
  process.on(signal, () => metro.kill(signal));
}
