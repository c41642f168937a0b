import { profileChange } from "@watch/shared/contracts/accounts";
import type { Welcome } from "@watch/shared/contracts/invitations";
import { t } from "@watch/shared/i18n/translate";
import { nameFromList } from "@watch/shared/rules/residents";
import { type ReactNode, useState } from "react";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";

const schema = profileChange.pick({ displayName: true }).required();

type Props = { welcome: Welcome; onJoin: (displayName: string) => Promise<void> };

/** A newcomer with a personal invitation checks their name and joins, in one step. */
export function InvitedForm({ welcome: { groupName, personal }, onJoin }: Props): ReactNode {
  const [showsRules, setShowsRules] = useState(false);
  const form = useContractForm({
    schema,
    defaults: { displayName: nameFromList(personal?.name ?? null) },
    onSubmit: ({ displayName }) => onJoin(displayName),
  });
  return (
    <>
      <Stack gap="xs">
        <Text centred variant="heading">
          {t("You are invited to {groupName}", { groupName })}
        </Text>
        {personal?.address ? (
          <Text centred tone="muted">
            {t("Your address on the invitation: {address}", { address: personal.address })}
          </Text>
        ) : null}
      </Stack>
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        form={form}
        hint={t("Your neighbours see this name.")}
        label={t("Your name")}
        name="displayName"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={form.noResponse ? t("Try again") : t("Join this group")} />
      {personal?.rules ? (
        <Link centred label={t("Read the group’s rules")} onPress={() => setShowsRules(true)} />
      ) : null}
      <Sheet onClose={() => setShowsRules(false)} open={showsRules} title={t("Rules")}>
        <Text>{personal?.rules}</Text>
      </Sheet>
    </>
  );
}
