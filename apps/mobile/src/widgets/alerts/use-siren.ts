import { useEffect } from "react";
import { soundAlarm } from "@/device/media/siren";
import type { AlarmSound } from "@/device/media/siren-sounds";
import { keepAwake } from "@/device/lifecycle/awake";

/** Rings once for each new `occasion`, until it goes away or the time is up. */
export function useAlarm(occasion: string | undefined, sound: AlarmSound, forMs: number): void {
  useEffect(() => {
    if (occasion === undefined) return undefined;
    const stops = [soundAlarm(sound, forMs), keepAwake()];
    const finish = (): void => {
      clearTimeout(timer);
      for (const stop of stops.splice(0)) stop();
    };
    const timer = setTimeout(finish, forMs);
    return finish;
  }, [occasion, sound, forMs]);
}
