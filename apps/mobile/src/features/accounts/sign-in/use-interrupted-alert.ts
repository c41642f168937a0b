import { hasInterruptedAlert } from "@watch/client-core/features/emergency/interrupted";
import { useEffect, useState } from "react";
import { storage } from "@/device/storage/storage";

/** Whether an alert from this phone was left unsent when its session ended. */
export function useInterruptedAlert(): boolean {
  const [found, setFound] = useState(false);
  useEffect(() => void hasInterruptedAlert(storage).then(setFound, () => {}), []);
  return found;
}
