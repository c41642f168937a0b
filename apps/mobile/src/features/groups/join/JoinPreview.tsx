import { useNavigation } from "@react-navigation/native";
import { useJoinGroup } from "@watch/client-core/features/groups/queries";
import { addressLabel, type GroupPreview } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import type { ReactNode } from "react";
import { z } from "zod";
import { Avatar } from "@/ui/Avatar";
import { Button, Link } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { useCramped } from "@/ui/use-cramped";
import { useContractForm } from "@/ui/use-form";
import type { ScreenProps } from "@/navigation/routes";
import { GroupText, typeAndSize, typeIcons } from "../GroupIdentity";
import { RequestBox } from "./MyRequests";

type JoinPreviewProps = { code: string; preview: GroupPreview; onCancel: () => void };

export function JoinPreview({ code, preview, onCancel }: JoinPreviewProps): ReactNode {
  const { id, name, type, description, rules, membership, archived, personal } = preview;
  const navigation = useNavigation<ScreenProps<"Join">["navigation"]>();
  const join = useJoinGroup();
  const cramped = useCramped();
  const mustAsk = preview.approvalRequired && !personal;
  const isWaiting = membership === "pending" && mustAsk;
  const mayJoin = membership !== "active" && !isWaiting && !archived;
  const { yourPlace, placeMissing, placeExample } = groupTypeWords(type);
  const open = (): void => navigation.replace("Group", { groupId: id });

  const form = useContractForm({
    schema: z.object({
      addressLabel: mustAsk ? addressLabel.min(1, placeMissing) : addressLabel,
    }),
    defaults: { addressLabel: preview.addressLabel ?? "" },
    onSubmit: async (fields) => {
      const outcome = await join.mutateAsync({ body: { code, ...fields } });
      if (outcome.membership === "pending") return navigation.popTo("Tabs", { screen: "Groups" });
      toast(t("You have joined {name}", { name }));
      open();
    },
  });
  const anotherCode = <Link centred label={t("Use another code")} onPress={onCancel} />;

  return (
    <Screen
      footer={
        <>
          {mayJoin && <SubmitButton form={form} label={mustAsk ? t("Ask to join") : t("Join this group")} />}
          {membership === "active" && <Button label={t("Open the group")} onPress={open} />}
          {!mayJoin && anotherCode}
        </>
      }
    >
      <Card>
        <Row gap="md">
          {!cramped && <Avatar blue icon={typeIcons[type]} name={name} size={48} />}
          <Stack gap="none" grow>
            <Text variant="heading">{name}</Text>
            <Text tone="muted" variant="secondary">
              {typeAndSize(preview)}
            </Text>
          </Stack>
        </Row>
        {description ? <Text>{description}</Text> : null}
      </Card>
      {membership === "active" && <Callout kind="success" message={t("You are a member of this group.")} />}
      {archived && (
        <Callout
          kind="warning"
          message={t("This group is archived. It takes no new members and carries no alerts.")}
        />
      )}
      {isWaiting && <RequestBox declined={false} groupId={id} groupName={name} />}
      {mayJoin && (
        <FormTextField
          form={form}
          hint={
            mustAsk
              ? t("A coordinator approves each new member. Only coordinators see this.")
              : t("Only coordinators see this.")
          }
          label={mustAsk ? yourPlace : t("{label} (optional)", { label: yourPlace })}
          name="addressLabel"
          onSubmitEditing={form.submit}
          placeholder={t("For example: {example}", { example: placeExample })}
        />
      )}
      <GroupText heading="Rules" text={rules} />
      {mayJoin && (
        <Text tone="muted" variant="secondary">
          {t("Members see your name and photo. Your e-mail address stays private.")}
        </Text>
      )}
      {mayJoin && anotherCode}
    </Screen>
  );
}
