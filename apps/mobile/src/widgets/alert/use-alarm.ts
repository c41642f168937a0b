import { useEffect } from "react";
import { soundAlarm } from "../../device/alarm";
import type { AlarmSound } from "../../device/alarm-sounds";

/** Rings once for each new `occasion`, until it goes away or the time is up. */
export function useAlarm(occasion: string | undefined, sound: AlarmSound, forMs: number): void {
  useEffect(() => {
    if (occasion === undefined) return undefined;
    let stop: (() => void) | undefined = soundAlarm(sound);
    const finish = (): void => {
      clearTimeout(timer);
      stop?.();
      stop = undefined;
    };
    const timer = setTimeout(finish, forMs);
    return finish;
  }, [occasion, sound, forMs]);
}
