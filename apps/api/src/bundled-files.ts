import { fileURLToPath } from "node:url";

function fromRepository(path: string): string {
  return fileURLToPath(new URL(`../../../${path}`, import.meta.url));
}

/** Files that ship beside the server's code. */
export const bundledFiles = {
  webApp: fromRepository("apps/mobile/dist/web"),
  scalarScript: fromRepository("node_modules/@scalar/api-reference/dist/browser/standalone.js"),
};
