import type { PhotoStore } from "@watch/client-core/platform/session/photo-store";
import { createStore, del, get, keys, set } from "idb-keyval";

const database = createStore("unsent-photos", "photos");

async function formPart(name: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(name, database);
  return bytes ? new Blob([bytes], { type: "image/jpeg" }) : null;
}

/** It keeps bytes, since Safari's private windows cannot store a Blob. */
export const photoStore: PhotoStore = {
  formPart,
  keep: async (name, uri) => set(name, await (await fetch(uri)).arrayBuffer(), database),
  uriOf: (name) => formPart(name).then((blob) => blob && URL.createObjectURL(blob)),
  remove: (name) => del(name, database),
  names: () => keys<string>(database),
};
