import type { Statements } from "@watch/client-core/features/emergency/state";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { CheckRow } from "@/ui/ToggleRows";

type StatementRowsProps = {
  /** What the server has, or before sending, what is going to be sent. */
  statements: Statements;
  /** What the sender has changed since, and the server has yet to confirm. */
  unconfirmed?: Partial<Statements>;
  /** The alert has been sent, so each row says whether the server has it. */
  live?: boolean;
  onChange: (change: Partial<Statements>) => void;
};

type StatementRow = {
  title: string;
  isChecked: (statements: Statements) => boolean;
  set: (on: boolean) => Partial<Statements>;
};

const rows = (): StatementRow[] => [
  {
    title: t("Can't talk", {}, "said by the person in trouble: I can't talk"),
    isChecked: ({ cannotTalk }) => cannotTalk,
    set: (cannotTalk) => ({ cannotTalk }),
  },
  {
    title: t("I have called 112"),
    isChecked: ({ senderCall }) => senderCall === "called",
    set: (on) => ({ senderCall: on ? "called" : null }),
  },
  {
    title: t("Please call 112 for me"),
    isChecked: ({ senderCall }) => senderCall === "please_call",
    set: (on) => ({ senderCall: on ? "please_call" : null }),
  },
];

export function confirmationWords(wanted: boolean, confirmed: boolean): string | undefined {
  if (wanted) return confirmed ? t("Shown with your alert") : t("Not told yet. Still trying.");
  return confirmed ? t("Not taken back yet. Still trying.") : undefined;
}

/** What can be said in one tap. */
export function StatementRows({ statements, unconfirmed, live, onChange }: StatementRowsProps): ReactNode {
  const wanted = { ...statements, ...unconfirmed };

  return (
    <RowCard label={live ? t("Tell your neighbours") : t("Add to your alert")}>
      {rows().map(({ title, isChecked, set }) => (
        <CheckRow
          checked={isChecked(wanted)}
          key={title}
          large
          onChange={(on) => onChange(set(on))}
          subtitle={live ? confirmationWords(isChecked(wanted), isChecked(statements)) : undefined}
          title={title}
        />
      ))}
    </RowCard>
  );
}
