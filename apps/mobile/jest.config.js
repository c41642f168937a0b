const { dirname, join } = require("node:path");

const inPackage = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testEnvironment: "<rootDir>/test/environment.js",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/like-hermes.ts",
      "<rootDir>/test/fake-device.ts",
      // The app loads this before any screen. It brings the plural rules.
      "<rootDir>/src/device/language/catalogues.ts",
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@assets/(.*)$": "<rootDir>/assets/$1",
      // There is no native networking here, so these use Node's and reach the real server.
      "^axios$": inPackage("axios", "dist/node/axios.cjs"),
      "^lucide-react-native/icons/(.*)$": join(
        dirname(require.resolve("lucide-react-native")),
        "icons/$1.js",
      ),
    },
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 120_000,
  maxWorkers: 2,
};
