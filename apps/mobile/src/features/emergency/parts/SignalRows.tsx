import type { Signals } from "@watch/client-core/features/emergency/state";
import { useMe } from "@watch/client-core/features/accounts/queries";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { CheckRow } from "@/ui/ToggleRows";

type SignalRowsProps = {
  /** What the server has, or before sending, what is going to be sent. */
  signals: Signals;
  /** What they have asked for since, which the server has yet to confirm. */
  untold?: Partial<Signals>;
  /** The alert is out, so a ticked row has been told. */
  live?: boolean;
  onChange: (change: Partial<Signals>) => void;
};

type Statement = {
  title: string;
  holds: (signals: Signals) => boolean;
  set: (on: boolean) => Partial<Signals>;
};

const statements: Statement[] = [
  { title: "Can't talk", holds: ({ cannotTalk }) => cannotTalk, set: (cannotTalk) => ({ cannotTalk }) },
  {
    title: "I have called 112",
    holds: ({ senderCall }) => senderCall === "called",
    set: (on) => ({ senderCall: on ? "called" : null }),
  },
  {
    title: "Please call 112 for me",
    holds: ({ senderCall }) => senderCall === "please_call",
    set: (on) => ({ senderCall: on ? "please_call" : null }),
  },
];

const away: Statement = {
  title: "I am not at home",
  holds: ({ awayFromHome }) => awayFromHome,
  set: (awayFromHome) => ({ awayFromHome }),
};

function standing(wanted: boolean, told: boolean): string | undefined {
  if (wanted) return told ? "Shown with your alert" : "Not told yet. Still trying.";
  return told ? "Not taken back yet. Still trying." : undefined;
}

/** What can be said in one tap. */
export function SignalRows({ signals, untold, live, onChange }: SignalRowsProps): ReactNode {
  const me = useMe().data;
  const wanted = { ...signals, ...untold };
  // While the profile is unknown, the server may still add a home address.
  const mayHaveHome = me?.home !== null;

  return (
    <RowCard label={live ? "Tell your neighbours" : "Add to your alert"}>
      {[...statements, ...(mayHaveHome ? [away] : [])].map(({ title, holds, set }) => (
        <CheckRow
          checked={holds(wanted)}
          key={title}
          large
          onChange={(on) => onChange(set(on))}
          subtitle={live ? standing(holds(wanted), holds(signals)) : undefined}
          title={title}
        />
      ))}
    </RowCard>
  );
}
