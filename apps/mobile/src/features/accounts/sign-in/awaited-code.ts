import { millisecondsInHour } from "date-fns/constants";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { storage } from "@/device/storage/storage";
import type { CodeMail } from "../WhereTheCodeIs";

export type AwaitedCode = CodeMail & { serverUrl: string };

type Stored = { awaited: AwaitedCode | null; askedAt: number };

// Stored, because a phone may close the app while its owner is reading the mail.
const useStored = create(
  persist<Stored>(() => ({ awaited: null, askedAt: 0 }), {
    name: "awaited-code",
    storage: createJSONStorage(() => storage),
    onRehydrateStorage: () => (stored) => {
      if (stored?.awaited && Date.now() - stored.askedAt > millisecondsInHour) awaitCode(null);
    },
  }),
);

export function awaitCode(awaited: AwaitedCode | null): void {
  useStored.setState({ awaited, askedAt: Date.now() });
}

/** The code that was asked of this server and has not been entered yet. */
export function useAwaitedCode(serverUrl: string): AwaitedCode | null {
  return useStored(({ awaited }) => (awaited?.serverUrl === serverUrl ? awaited : null));
}
