/** The server that this build was made for. Empty if it names none: the sign-in screen then asks. */
export function builtInServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") ?? "";
}

export const serverCanChange: boolean = true;
