const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { buildSync } = require("esbuild");

const DIST = path.join(__dirname, "dist");
// The server lets browsers keep what is under _expo/static, so a map once seen opens offline.
const WEB_FOLDER = "_expo/static/map";
const PAGE_START =
  '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Map</title>' +
  '<meta name="viewport" content="width=device-width,initial-scale=1"></head><body>';

/** @returns {string} */
function bundleScript() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, "src", "main.ts")],
    bundle: true,
    minify: true,
    write: false,
    target: ["chrome90", "safari15"],
    loader: { ".css": "text" },
  });
  return outputFiles[0].text;
}

/**
 * @param {string} script
 * @param {string} streetFile
 */
function writeForPhones(script, streetFile) {
  const copy = path.join(DIST, "streets.pmtiles");
  const hasStreets = fs.existsSync(streetFile);
  if (hasStreets) fs.copyFileSync(streetFile, copy);
  else fs.rmSync(copy, { force: true });
  fs.writeFileSync(
    path.join(DIST, "for-phones.js"),
    `export const mapPageHtml = ${JSON.stringify(`${PAGE_START}<script>${script}</script>`)};\n` +
      `export const bundledStreetsAsset = ${hasStreets ? 'require("./streets.pmtiles")' : "null"};\n`,
  );
}

/**
 * @param {string} script
 * @param {string} publicDir
 */
function writeForWeb(script, publicDir) {
  const folder = path.join(publicDir, WEB_FOLDER);
  const name = `map-${createHash("md5").update(script).digest("hex")}.js`;
  fs.mkdirSync(folder, { recursive: true });
  for (const old of fs.readdirSync(folder)) if (old !== name) fs.rmSync(path.join(folder, old));
  fs.writeFileSync(path.join(folder, name), script);
  fs.writeFileSync(
    path.join(DIST, "for-web.js"),
    `export const mapPageHtml = (base) => \`${PAGE_START}<script src="\${base}/${WEB_FOLDER}/${name}"></script>\`;\n`,
  );
}

/**
 * Builds the map page. Metro's configuration calls this, so every way of bundling the app gets it.
 * @param {{ publicDir: string, streetFile: string }} places
 */
function buildMapPage({ publicDir, streetFile }) {
  const script = bundleScript();
  fs.mkdirSync(DIST, { recursive: true });
  writeForPhones(script, streetFile);
  writeForWeb(script, publicDir);
}

module.exports = { buildMapPage };
