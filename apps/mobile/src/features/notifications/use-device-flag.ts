import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect, useState } from "react";

/** Something that they have said once on this device. Undefined until it has been read. */
export function useDeviceFlag(key: string): [isSet: boolean | undefined, set: (isSet: boolean) => void] {
  const { storage } = useAccount();
  const [isSet, setIsSet] = useState<boolean>();

  useEffect(() => {
    storage.getItem(key).then(
      (stored) => setIsSet(stored === "yes"),
      () => {},
    );
  }, [storage, key]);

  function set(value: boolean): void {
    setIsSet(value);
    storage.setItem(key, value ? "yes" : "no").catch(() => {});
  }
  return [isSet, set];
}
