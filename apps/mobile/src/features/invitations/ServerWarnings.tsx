import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";

/** Warns that invitations would carry a link that nobody else can open. */
export function LocalLinkWarning(): ReactNode {
  const publicUrl = useServerFacts()?.publicUrl ?? "";
  if (!/^https?:\/\/(localhost|127\.|0\.0\.0\.0|\[::1?\])/.test(publicUrl)) return null;
  return (
    <Callout message="Links and QR codes work only on this computer until whoever runs the server sets its PUBLIC_URL." />
  );
}

export function NoMailWarning(): ReactNode {
  if (useServerFacts()?.mail !== "terminal") return null;
  return (
    <Callout
      kind="warning"
      message="You can still print the invitations or copy their links. To mail them, whoever runs the server must set its SMTP_URL."
      title="This server cannot send e-mail"
    />
  );
}
