const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const tseslint = require("typescript-eslint");

const TESTS = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**"];
const SHIPPED = [
  "./index.ts",
  "./App.tsx",
  "./src",
  "./api",
  "./domain",
  "./functions",
  "./website",
];

// A layer may import only the layers that follow it.
const LAYERS = [
  ["./src/screens"],
  ["./src/components", "./src/hooks"],
  ["./src/store"],
  ["./src/tracking"],
  ["./src/session"],
  ["./api"],
  ["./domain"],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: SHIPPED, from: ["./dev", "./tests", "./e2e", "./benchmarks", "./scripts"] },
  { target: ["./App.tsx", "./src/navigation", ...LAYERS.flat()], from: "./src/services/device" },
  { target: ["./src", "./api", "./domain"], from: ["./functions", "./website"] },
  { target: ["./api", "./domain"], from: "./src" },
  {
    target: ["./functions", "./website"],
    from: "./src",
    except: ["./theme/colors.ts", "./assets"],
  },
  { target: "./functions", from: ["./api", "./website"] },
  { target: "./website", from: "./functions" },
];

module.exports = defineConfig([
  globalIgnores(["**/lib/", "**/dist/", "**/.expo/", "test-results/", "playwright-report/"]),
  expoConfig,
  {
    rules: {
      // tsc checks these faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommended],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
    },
  },
  {
    // These run headless in the location task, on the server or in plain Node.
    files: ["src/tracking/**", "src/session/**", "api/**", "domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo", "expo-*"] },
      ],
    },
  },
]);
