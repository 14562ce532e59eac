import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import importX from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

/** A feature imports only the features before it. */
const FEATURES = [
  "Premium",
  "Permissions",
  "Lock",
  "Templates",
  "Triggers",
  "Expansion",
  "QuickNotes",
  "ShareIn",
  "ImportExport",
  "Backup",
  "Settings",
  "Onboarding",
];

const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**"];

const DEVICE_LIBRARIES = {
  group: [
    "@react-native-async-storage/*",
    "@react-native-community/netinfo",
    "@sentry/*",
    "expo-clipboard",
    "expo-constants",
    "expo-crypto",
    "expo-document-picker",
    "expo-file-system",
    "expo-haptics",
    "expo-keep-awake",
    "expo-linking",
    "expo-local-authentication",
    "expo-localization",
    "expo-secure-store",
    "expo-share-intent",
    "expo-sharing",
    "expo-sqlite",
    "react-native-zip-archive",
  ],
  message: "Only src/platform/android imports device libraries.",
};

const FRAMEWORKS = {
  regex: "^(react|expo|@expo|@react-|zustand|drizzle-orm)|/database/",
  message: "domain/ imports no React, Expo or database code.",
};

const PLATFORM_CHECK = {
  name: "react-native",
  importNames: ["Platform"],
  message: "src/ never asks where it runs; the entry point provides adapters.",
};

const DEVELOPMENT_FLAG = { name: "__DEV__", message: PLATFORM_CHECK.message };

const TIMERS = [
  "setTimeout",
  "setInterval",
  "setImmediate",
  "requestAnimationFrame",
].map((name) => ({
  name,
  message: "JS timers do not fire while the React host is paused; use Clock.",
}));

const LAYER_ZONES = [
  { target: "src", from: "dev" },
  {
    target: ["src/common", "src/features"],
    from: ["src/app", "src/platform/android", "modules"],
  },
  { target: "src/common", from: "src/features" },
  { target: "src/platform", from: ["src/app", "src/features"] },
  ...FEATURES.slice(0, -1).map((feature, index) => ({
    target: `src/features/${feature}`,
    from: FEATURES.slice(index + 1).map((name) => `src/features/${name}`),
  })),
];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "android",
    "server",
    "test-results",
    "**/*.generated.*",
  ]),
  js.configs.recommended,
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  { files: ["dev/testing/*.js"], languageOptions: { globals: globals.jest } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [
      typescript.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
    plugins: { "import-x": importX, react, "react-native": reactNative },
    settings: {
      "import-x/resolver-next": [createTypeScriptImportResolver()],
      "import-x/extensions": [".ts", ".tsx"],
      react: { version: "19" },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import-x/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [
            "builtin",
            "external",
            "internal",
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
          pathGroups: [{ pattern: "@/**", group: "internal" }],
        },
      ],
      "react/jsx-key": "error",
      "react-native/no-inline-styles": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-confusing-void-expression": "off",
      // expo-crypto types its key factory as returning the base class.
      "@typescript-eslint/no-unsafe-class-instance-assignment": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    // A fake is `async` so that it rejects where the real adapter does.
    files: ["dev/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/require-await": "off" },
  },
  {
    files: ["dev/index.ts", ...TEST_FILES],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "fc.assert returns a promise; await it.",
        },
      ],
    },
  },
  // Playwright's `use` fixture argument is not React's hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import-x/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-console": "error",
      "no-restricted-globals": ["error", DEVELOPMENT_FLAG],
      "no-restricted-imports": [
        "error",
        { paths: [PLATFORM_CHECK], patterns: [DEVICE_LIBRARIES] },
      ],
      "react/jsx-no-literals": [
        "error",
        { noStrings: true, ignoreProps: true },
      ],
    },
  },
  {
    files: ["src/platform/android/**"],
    rules: { "no-restricted-imports": "off" },
  },
  {
    files: ["src/features/*/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEVICE_LIBRARIES, FRAMEWORKS] },
      ],
    },
  },
  {
    files: ["src/features/*/{domain,services}/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-globals": ["error", DEVELOPMENT_FLAG, ...TIMERS] },
  },
  prettier,
);
