import { z } from "zod";
import { t } from "../i18n/translate";

/** A server's address as a person types it or a link carries it, turned into its origin. */
export function serverAddress({ allowHttp }: { allowHttp: boolean }): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .transform((typed, { addIssue }) => {
      const url = parsed(typed.includes("://") ? typed : `https://${typed}`);
      if (url?.username !== "" || !/^[\w.:[\]-]+$/.test(url.host)) {
        addIssue(t("Enter an address like watch.example.org."));
      } else if (url.protocol !== "https:" && !(allowHttp && url.protocol === "http:")) {
        addIssue(t("The address must start with https://, so that nobody can read what you send."));
      }
      return url?.origin ?? "";
    });
}

function parsed(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}
