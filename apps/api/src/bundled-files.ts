import { fileURLToPath } from "node:url";

const worker = import.meta.url.endsWith(".js") ? "worker.js" : "features/invitations/resident-list/worker.ts";

export const bundledFiles = { residentListWorker: fileURLToPath(new URL(worker, import.meta.url)) };
