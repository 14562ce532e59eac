// Exports the Android release bundle, and checks its sources, its size, and
// what starting the accessibility service evaluates.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { globSync, readFileSync, statSync } from "node:fs";

import { buildSync } from "esbuild";

const ENTRY_PATH = "src/index.ts";
const MAX_BYTECODE_SIZE_BYTES = 8_000_000;
// Hermes ships no bytecode compiler for Linux on Arm.
const hasBytecodeCompiler =
  process.platform !== "linux" || process.arch === "x64";

/** The modules and packages that evaluating the entry point evaluates. */
function listStartupModules(): string[] {
  const { inputs } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    packages: "external",
    metafile: true,
    write: false,
  }).metafile;
  const modulePaths = new Set([ENTRY_PATH]);
  for (const modulePath of modulePaths) {
    for (const { kind, path } of inputs[modulePath]?.imports ?? []) {
      if (kind !== "dynamic-import") modulePaths.add(path);
    }
  }
  return [...modulePaths];
}

const userInterfaceModules = listStartupModules().filter((path) =>
  /\/(screens|components)\/|navigation|react-native-paper/.test(path),
);
assert.deepEqual(
  userInterfaceModules,
  [],
  "starting the service evaluates user interface modules",
);

execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--platform",
    "android",
    "--source-maps",
    ...(hasBytecodeCompiler ? [] : ["--no-bytecode"]),
  ],
  {
    stdio: "inherit",
  },
);
const [sourceMapPath] = globSync("dist/_expo/static/js/android/*.map");
assert(sourceMapPath, "the export has no source map");

const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as {
  sources: string[];
};
assert(
  sources.includes(`/${ENTRY_PATH}`),
  `the source map lacks /${ENTRY_PATH}`,
);
assert.deepEqual(
  sources.filter((source) => source.startsWith("/dev/")),
  [],
  "the release bundle contains modules from dev/",
);

const sizeBytes = statSync(sourceMapPath.replace(/\.map$/, "")).size;
console.log(
  `Android bundle: ${sizeBytes} bytes, ${sources.length} modules, none from dev/`,
);
if (hasBytecodeCompiler) {
  assert(
    sizeBytes <= MAX_BYTECODE_SIZE_BYTES,
    `sizeBytes ${sizeBytes} exceeds MAX_BYTECODE_SIZE_BYTES ${MAX_BYTECODE_SIZE_BYTES}`,
  );
}
