import type { Draft } from "@watch/client-core/features/emergency/flow";
import type { Statements } from "@watch/client-core/features/emergency/state";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { CallFirst } from "../parts/CallFirst";
import { Frame, type FrameBasics } from "../parts/Frame";
import { ReadAloud } from "../parts/ReadAloud";
import { StatementRows } from "../parts/StatementRows";
import { WhereRows } from "../parts/WhereRows";

export type StepProps = FrameBasics & { draft: Draft; onDraft: (draft: Draft) => void };

export function CallStep({ draft, onDraft, ...frame }: StepProps): ReactNode {
  const { kind, statements } = draft;
  const [dialled, setDialled] = useState(false);

  function say(change: Partial<Statements>): void {
    onDraft({ ...draft, statements: { ...statements, ...change } });
  }

  function noteCall(): void {
    setDialled(true);
    // Saves the draft again, so that the hour for resuming it counts from the call.
    onDraft({ ...draft });
  }

  return (
    <Frame
      {...frame}
      footer={
        <Button
          icon={Users}
          label={t("Alert my groups")}
          onPress={() => onDraft({ ...draft, step: "groups" })}
          size="large"
        />
      }
      onCall={noteCall}
      title={kindName(kind)}
    >
      {!dialled && <CallFirst />}
      <ReadAloud awayFromHome={statements.awayFromHome} />
      <WhereRows onChange={say} said={statements} />
      <StatementRows onChange={say} statements={statements} />
    </Frame>
  );
}
