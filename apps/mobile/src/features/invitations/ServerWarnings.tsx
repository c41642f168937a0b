import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";

/** Warns that invitations would carry a link that nobody else can open. */
export function LocalLinkWarning(): ReactNode {
  const publicUrl = useServerFacts()?.publicUrl ?? "";
  if (!/^https?:\/\/(localhost|127\.|0\.0\.0\.0|\[::1?\])/.test(publicUrl)) return null;
  return (
    <Callout
      message={t(
        "Links and QR codes work only on this computer. Ask whoever runs the server to give it a public web address.",
      )}
    />
  );
}

export function NoMailWarning(): ReactNode {
  if (useServerFacts()?.mail !== "terminal") return null;
  return (
    <Callout
      kind="warning"
      message={t(
        "You can still print the invitations or copy their links. Ask whoever runs the server to set up e-mail.",
      )}
      title={t("This server cannot send e-mail")}
    />
  );
}
