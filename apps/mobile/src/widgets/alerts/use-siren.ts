import { useEffect } from "react";
import { soundSiren } from "@/device/media/siren";
import type { SirenSound } from "@/device/media/siren-sounds";
import { keepAwake } from "@/device/lifecycle/awake";

/** Rings once for each new `occasion`, until it goes away or the time is up. */
export function useSiren(occasion: string | undefined, sound: SirenSound, forMs: number): void {
  useEffect(() => {
    if (occasion === undefined) return undefined;
    const stops = [soundSiren(sound, forMs), keepAwake()];
    const finish = (): void => {
      clearTimeout(timer);
      for (const stop of stops.splice(0)) stop();
    };
    const timer = setTimeout(finish, forMs);
    return finish;
  }, [occasion, sound, forMs]);
}
