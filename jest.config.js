const { transformIgnorePatterns } = require("jest-expo/android/jest-preset");

const [untransformedPackages, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-reanimated/jest/resolver",
  modulePathIgnorePatterns: ["<rootDir>/server", "<rootDir>/dev/dist"],
  testMatch: ["**/*.test.{ts,tsx}"],
  setupFiles: ["<rootDir>/dev/testing/setupJest.js"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  // These ship only ES modules.
  transformIgnorePatterns: [
    untransformedPackages.replace(
      "(?!(",
      "(?!(@sentry|uuid|fast-check|pure-rand|",
    ),
    ...otherPatterns,
  ],
  // The first screen test of a run also compiles React Native.
  testTimeout: 120_000,
};
