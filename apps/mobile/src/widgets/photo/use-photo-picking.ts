import type { LocalPhoto } from "@watch/client-core/photos/photo-store";
import { useState } from "react";
import { type PhotoOrigin, pickPhotos } from "../../device/photo-picker";
import { randomId } from "../../device/random-id";

type PhotoPicking = {
  pick: (origin: PhotoOrigin) => void;
  /** Where photos are being fetched from just now. */
  busyWith: PhotoOrigin | undefined;
  problem: string | undefined;
};

export function usePhotoPicking(
  most: number,
  longEdge: number,
  onPicked: (photos: LocalPhoto[]) => void,
): PhotoPicking {
  const [busyWith, setBusyWith] = useState<PhotoOrigin>();
  const [problem, setProblem] = useState<string>();

  async function pick(origin: PhotoOrigin): Promise<void> {
    if (busyWith) return;
    setBusyWith(origin);
    const picked = await pickPhotos(origin, most, longEdge).finally(() => setBusyWith(undefined));
    setProblem(picked.problem);
    if (picked.uris.length > 0) onPicked(picked.uris.map((uri) => ({ id: randomId(), uri })));
  }

  return { pick: (origin) => void pick(origin), busyWith, problem };
}
