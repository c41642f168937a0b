import { fileURLToPath } from "node:url";

// The packaged server is a flat bundle in `apps/api/dist/`.
const isPackaged = import.meta.url.endsWith(".js");
const apiFolder = new URL(isPackaged ? "../" : "../../", import.meta.url);

function inApiFolder(path: string): string {
  return fileURLToPath(new URL(path, apiFolder));
}

/** Files that ship beside the server's code. */
export const bundledFiles = {
  webApp: inApiFolder("../mobile/dist/web"),
  service: inApiFolder("../../deploy/neighbourhood-watch.service"),
  migrations: inApiFolder("migrations"),
  scalarScript: inApiFolder(
    isPackaged ? "dist/scalar.js" : "../../node_modules/@scalar/api-reference/dist/browser/standalone.js",
  ),
};
