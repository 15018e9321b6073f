// Without this, jest-expo replaces fetch with a stub that resolves for any address.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
process.env.TZ = "Europe/London";

const ESM_ONLY_PACKAGES = [
  "@rapideditor",
  "any-ascii",
  "async-mutex",
  "geokdbush",
  "kdbush",
  "p-map",
  "tinyqueue",
  "flatqueue",
];

const UNTRANSPILED_APP_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@sentry",
  "firebase",
  "@firebase",
  ...ESM_ONLY_PACKAGES,
];

const commonProject = {
  modulePathIgnorePatterns: ["<rootDir>/(dev/)?functions/lib/", "<rootDir>/dist/"],
};

function defineNodeProject(displayName, testMatch) {
  return {
    ...commonProject,
    displayName,
    testMatch,
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/services/device/"],
    transform: {
      "\\.m?[jt]sx?$": ["@swc/jest", { jsc: { transform: { react: { runtime: "automatic" } } } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join("|")})`],
  };
}

function defineAppProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonProject,
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_APP_PACKAGES.join("|")})`,
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/tests/support/SvgImage.tsx",
      // Metro follows the package's `react-native` field; the worklets of its `main` build crash.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setUpAppTests.ts"],
  };
}

const APP_TESTS = ["<rootDir>/src/**/*.test.tsx", "<rootDir>/src/services/device/**/*.test.ts"];

module.exports = {
  testTimeout: 120_000,
  projects: [
    // These need no emulator.
    defineNodeProject("unit", [
      "<rootDir>/{api,domain,functions,scripts,src,website}/**/*.test.ts",
    ]),
    defineAppProject("android", APP_TESTS),
    // Each file has its own Firestore project and runs the functions in its own process.
    defineNodeProject("integration", ["<rootDir>/tests/{integration,rules}/**/*.test.ts"]),
    // The files under tests/ share the Functions emulator and its clock, so this project runs in band.
    defineAppProject("ios", [...APP_TESTS, "<rootDir>/tests/{acceptance,screens}/**/*.test.tsx"]),
  ],
};
