import type { PhotoStore } from "@watch/client-core/platform/session/photo-store";
import { Directory, File, Paths } from "expo-file-system";

function folder(): Directory {
  const directory = new Directory(Paths.document, "unsent-photos");
  directory.create({ idempotent: true });
  return directory;
}

async function uriOf(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

/** Photos are known by name, since iOS moves the app's folder with each update. */
export const photoStore: PhotoStore = {
  uriOf,
  keep: (name, uri) => new File(uri).copy(new File(folder(), name), { overwrite: true }),
  async formPart(name) {
    const uri = await uriOf(name);
    // React Native's FormData streams a file that is described like this.
    return uri === null ? null : ({ uri, name, type: "image/jpeg" } as unknown as Blob);
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  names: async () =>
    folder()
      .list()
      .map(({ name }) => name),
};
