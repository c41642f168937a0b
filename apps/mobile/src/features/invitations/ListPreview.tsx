import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useInvite } from "@watch/client-core/features/invitations/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { ids, type GroupId } from "@watch/shared/contracts/ids";
import type { InvitationRound } from "@watch/shared/contracts/invitations";
import type { ListCorrections, ResidentList } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useMemo, useState } from "react";
import { randomId } from "@/device/random-id";
import { Button, Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { chosenInvitees, noChoices, skippedFor } from "./list-choices";
import { ListColumns } from "./ListColumns";
import { differencesIn } from "./list-differences";
import { ListDifferences } from "./ListDifferences";
import { ListOutcomes } from "./ListOutcomes";
import { NoteField } from "./NoteField";
import { LocalLinkWarning, NoMailWarning } from "./ServerWarnings";

type Props = {
  groupId: GroupId;
  /** The file's name, or null for a list that was typed or pasted. */
  source: string | null;
  list: ResidentList;
  rereading: boolean;
  onCorrect: (corrections: ListCorrections) => void;
  onStartAgain: () => void;
  onInvited: () => void;
};

function account(list: ResidentList): string {
  const parts: [number, (count: number) => string][] = [
    [
      list.people.length,
      (count) => t("{count, plural, one {# to invite by e-mail} other {# to invite by e-mail}}", { count }),
    ],
    [
      skippedFor(list, "no_email").length,
      (count) => t("{count, plural, one {# without e-mail} other {# without e-mail}}", { count }),
    ],
    [
      skippedFor(list, "malformed_email").length,
      (count) => t("{count, plural, one {# to correct} other {# to correct}}", { count }),
    ],
    [
      skippedFor(list, "already_invited").length,
      (count) => t("{count, plural, one {# invited before} other {# invited before}}", { count }),
    ],
    [
      skippedFor(list, "already_member").length,
      (count) => t("{count, plural, one {# already in the group} other {# already in the group}}", { count }),
    ],
    [
      skippedFor(list, "hidden").length,
      (count) => t("{count, plural, one {# hidden} other {# hidden}}", { count }),
    ],
    [
      skippedFor(list, "repeat").length,
      (count) => t("{count, plural, one {# repeated} other {# repeated}}", { count }),
    ],
    [list.headings.length, (count) => t("{count, plural, one {# heading} other {# headings}}", { count })],
  ];
  return parts.flatMap(([count, words]) => (count > 0 ? words(count) : [])).join(", ");
}

export function ListPreview({
  groupId,
  source,
  list,
  rereading,
  onCorrect,
  onStartAgain,
  onInvited,
}: Props): ReactNode {
  const invite = useInvite();
  const [choices, setChoices] = useState(noChoices);
  const [note, setNote] = useState("");
  // A second try keeps the id. A changed list must not, or the server would answer with the first result.
  const body = useMemo(
    () => ({ id: ids.invitationRound.parse(randomId()), people: chosenInvitees(list, choices) }),
    [list, choices],
  );
  const canMail = useServerFacts()?.mail !== "terminal";
  const total = body.people.length;
  const onPaper = body.people.filter(({ email }) => !email).length;
  const [step, setStep] = useState<"preview" | "comparing" | "compared" | "invited">("preview");
  const differences = differencesIn(list, useAccount().userId);
  // A few addresses typed in say nothing about who has left.
  const differs = list.recognised > 0 && Object.values(differences).some((some) => some.length > 0);

  function finish({ skipped }: InvitationRound): void {
    if (skipped > 0)
      toast(
        t(
          "{count, plural, one {# person was skipped, as invited before.} other {# people were skipped, as invited before.}}",
          { count: skipped },
        ),
      );
    const isWholeList = list.recognised > differences.gone.length;
    if (differs && isWholeList && step === "preview") setStep("invited");
    else onInvited();
  }

  function endComparing(changed: boolean): void {
    if (step === "invited") return onInvited();
    setStep("compared");
    if (changed) onCorrect({ sheet: list.sheet ?? undefined });
  }

  if (step === "comparing" || step === "invited") {
    return <ListDifferences differences={differences} groupId={groupId} list={list} onDone={endComparing} />;
  }

  return (
    <Screen
      footer={
        <>
          {invite.error && <Callout kind="danger" message={errorMessage(invite.error)} />}
          <Button
            busy={invite.isPending || rereading}
            disabled={total === 0}
            label={
              total === 0
                ? t("Nobody new to invite")
                : t("{count, plural, one {Invite # person} other {Invite # people}}", { count: total })
            }
            onPress={() =>
              invite.mutate({ params: { id: groupId }, body: { ...body, note } }, { onSuccess: finish })
            }
          />
          {onPaper > 0 && canMail && (
            <Text centred tone="muted" variant="caption">
              {t("{byMail} by e-mail now, and {onPaper} for you to print next", {
                byMail: total - onPaper,
                onPaper,
              })}
            </Text>
          )}
        </>
      }
      wide
    >
      <Stack gap="xs">
        <Text variant="heading">
          {source === null
            ? t("{count, plural, one {# row in your list} other {# rows in your list}}", {
                count: list.rowCount,
              })
            : t("{count, plural, one {# row in {fileName}} other {# rows in {fileName}}}", {
                count: list.rowCount,
                fileName: source,
              })}
        </Text>
        <Text>
          {account(list)}. {t("Nothing has been sent yet.")}
        </Text>
        <Link label={t("Use another list")} onPress={onStartAgain} />
      </Stack>
      {list.lettersGuessed && (
        <Callout
          message={t(
            "This file does not say how its letters are stored, so they were guessed. If a name looks wrong, save the list as .xlsx or “CSV UTF-8” and use that.",
          )}
          title={t("Check the letters, such as å and é")}
        />
      )}
      <NoMailWarning />
      <LocalLinkWarning />
      <ListOutcomes choices={choices} list={list} onChange={setChoices}>
        {differs && (
          <Card>
            <Text variant="subheading">{t("This list differs from the member list")}</Text>
            <Stack gap="none">
              {differences.gone.length > 0 && (
                <Text>{t("Not on this list: {count}", { count: differences.gone.length })}</Text>
              )}
              {differences.moved.length > 0 && (
                <Text>{t("New address: {count}", { count: differences.moved.length })}</Text>
              )}
              {differences.filledIn.length > 0 && (
                <Text>
                  {t("Address or section to fill in: {count}", { count: differences.filledIn.length })}
                </Text>
              )}
            </Stack>
            <Button
              busy={rereading}
              kind="outline"
              label={t("See who has left or moved")}
              onPress={() => setStep("comparing")}
            />
          </Card>
        )}
        <ListColumns list={list} onCorrect={onCorrect} />
      </ListOutcomes>
      {total > 0 && <NoteField note={note} onChange={setNote} />}
    </Screen>
  );
}
