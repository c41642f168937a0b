import { create } from "zustand";

/** The token of the mailed sign-in link that opened the app. It is never stored. */
export const usePendingSignIn = create<{ token: string | null }>(() => ({ token: null }));

export function setPendingSignIn(token: string | null): void {
  usePendingSignIn.setState({ token });
}
