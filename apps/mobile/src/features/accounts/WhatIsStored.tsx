import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useSessionState } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Card } from "@/ui/Card";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

/** The short form of docs/privacy.md. */
const topics = (): [title: string, text: string][] => [
  [
    t("E-mail address and mobile number"),
    t(
      "They are used to sign you in and to reach you. Your neighbours never see them. A coordinator who invites you already has the address that they typed.",
    ),
  ],
  [
    t("Name and photo"),
    t(
      "People who share a group or a chat with you see them. Your house or flat in a group is shown only to its coordinators.",
    ),
  ],
  [
    t("Home address and location"),
    t(
      "Those whom you alert see where help should come. A day after the alert ends, its address is erased and its location is rounded to about 100 m. A report shows the place that you choose. You are never tracked.",
    ),
  ],
  [
    t("What you write"),
    t(
      "Reports, messages and the rest are seen by those you share them with, and stay until they are deleted. Alerts and their answers are kept.",
    ),
  ],
  [
    t("How you use the app"),
    t(
      "The server keeps which devices you are signed in on, what you have read and whom you block. Coordinators can see who has seen a notice or an alert. There are no adverts and no analytics.",
    ),
  ],
  [
    t("Leaving"),
    t(
      "In Settings you can download your data and delete your account. The server’s daily backups keep a copy for a week. Whoever runs it may keep other backups.",
    ),
  ],
];

export function WhatIsStored(): ReactNode {
  const facts = useServerFacts();
  const { host } = new URL(useSessionState().serverUrl);
  const operator = [facts?.operatorName, facts?.operatorEmail].filter(Boolean).join("\n");
  return (
    <>
      <Card>
        <Text variant="subheading">{t("Who runs this server")}</Text>
        <Text selectable>{operator || t("Ask your coordinator who runs it.")}</Text>
        <Text tone="muted" variant="message">
          {t("Everything is stored on {host}. Whoever runs it can read all of it, messages too.", { host })}
        </Text>
      </Card>
      {topics().map(([title, text]) => (
        <Stack gap="xs" key={title}>
          <Text variant="subheading">{title}</Text>
          <Text variant="message">{text}</Text>
        </Stack>
      ))}
    </>
  );
}
