/** The web app talks only to the server that it came from. */
export function builtInServerUrl(): string {
  return location.origin;
}

export const serverCanChange: boolean = false;
