const path = require("node:path");
const { buildMapPage } = require("@watch/map-page/build");
const { getDefaultConfig } = require("expo/metro-config");

const dataDir = path.resolve(__dirname, "../..", process.env.DATA_DIR ?? "data");
buildMapPage({
  publicDir: path.join(__dirname, "public"),
  streetFile: path.join(dataDir, "map", "streets.pmtiles"),
});

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("pmtiles");

module.exports = config;
