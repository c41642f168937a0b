import type { TileStorage, StreetTiles } from "@watch/client-core/features/map/street-tiles";
import { bundledStreetsAsset } from "@watch/map-page/for-phones";
import { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";

const DRAFT = "draft";

function keptFolder(): Directory {
  const folder = new Directory(Paths.document, "streets");
  folder.create({ idempotent: true });
  return folder;
}

function tilesIn(file: File, version: string, from: StreetTiles["from"]): StreetTiles {
  return {
    version,
    from,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, file.size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

/** The tiles that the server sent, in a file named after their version, or else those built into the app. */
export const tileStorage: TileStorage = {
  async open() {
    const kept = keptFolder()
      .list()
      .find(({ name }) => name !== DRAFT);
    if (kept instanceof File) return tilesIn(kept, kept.name, "kept");
    if (bundledStreetsAsset === null) return null;
    const { localUri, hash } = await Asset.fromModule(bundledStreetsAsset).downloadAsync();
    return localUri ? tilesIn(new File(localUri), hash ?? "", "bundled") : null;
  },

  async keep(version, parts) {
    const folder = keptFolder();
    const draft = new File(folder, DRAFT);
    draft.create({ overwrite: true });
    for (const part of parts) draft.write(part, { append: true });
    for (const old of folder.list()) if (old.name !== DRAFT) old.delete();
    draft.rename(version);
  },
};
