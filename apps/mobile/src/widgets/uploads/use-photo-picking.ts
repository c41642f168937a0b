import type { LocalPhoto } from "@watch/client-core/platform/session/photo-store";
import { ids } from "@watch/shared/contracts/ids";
import { useEffect, useEffectEvent, useState } from "react";
import {
  type PhotoOrigin,
  type Picked,
  pickPhotos,
  takeInterruptedPhotos,
} from "@/device/media/photo-picker";
import { randomId } from "@/device/random-id";

type PhotoPicking = {
  pick: (origin: PhotoOrigin) => void;
  /** The picker that is open, if any. */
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

  function accept(picked: Picked): void {
    setProblem(picked.problem);
    if (picked.uris.length > 0)
      onPicked(picked.uris.map((uri) => ({ id: ids.upload.parse(randomId()), uri })));
  }

  async function pick(origin: PhotoOrigin): Promise<void> {
    if (busyWith) return;
    setBusyWith(origin);
    accept(await pickPhotos(origin, most, longEdge).finally(() => setBusyWith(undefined)));
  }

  const recover = useEffectEvent((): void => {
    // A photo that was taken for a report must not turn up as someone's profile picture.
    if (most > 1) void takeInterruptedPhotos(most, longEdge).then(accept);
  });
  useEffect(() => recover(), []);

  return { pick: (origin) => void pick(origin), busyWith, problem };
}
