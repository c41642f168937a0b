import {
  useChangeAlarmNotice,
  useOngoingAlarm,
  usePostAlarmNotice,
} from "@watch/client-core/features/alarms/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { alarmStatus, type NewAlarmNotice, newAlarmNotice } from "@watch/shared/contracts/alarms";
import type { GroupId, AlarmId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { alarmWords } from "@watch/shared/rules/alarms";
import { type ReactNode, useEffect, useState } from "react";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { FormScreen, FormTextField, FormValue } from "@/ui/Form";
import { Loaded } from "@/ui/States";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import { useStartingGroups } from "@/widgets/feed/use-starting-groups";
import { GroupPicker } from "@/widgets/GroupPicker";
import type { ScreenProps } from "@/navigation/routes";
import { AlarmNoticeView } from "./AlarmNoticeView";
import { useCreateOrCorrect } from "@/widgets/use-create-or-correct";
import { PauseCallouts } from "@/widgets/groups/PauseCallouts";

/** Without a notice it is the form, unless the person's alarm is still triggered: a later tap updates that notice. */
export function MyAlarmScreen({ route, navigation }: ScreenProps<"MyAlarm">): ReactNode {
  const ongoingId = useOngoingAlarm().data?.notice?.id;
  const startingGroups = useStartingGroups();
  const [wantsNew, setWantsNew] = useState(false);
  const noticeId = route.params?.noticeId ?? (wantsNew ? undefined : ongoingId);

  // It stays on screen once it is no longer triggered.
  useEffect(() => {
    if (noticeId) navigation.setParams({ noticeId });
  }, [navigation, noticeId]);

  function startNew(): void {
    setWantsNew(true);
    navigation.setParams({ noticeId: undefined });
  }

  if (noticeId) return <AlarmNoticeView id={noticeId} onStartNew={startNew} />;
  return (
    <Loaded query={startingGroups}>
      {(groupIds) => (
        <AlarmForm
          groupIds={groupIds}
          onBegun={setWantsNew}
          onPosted={(id) => navigation.setParams({ noticeId: id })}
        />
      )}
    </Loaded>
  );
}

type AlarmFormProps = {
  groupIds: GroupId[];
  /** From then on, news of a triggered notice must not replace the form. */
  onBegun: (begun: true) => void;
  onPosted: (id: AlarmId) => void;
};

function AlarmForm({ groupIds, onBegun, onPosted }: AlarmFormProps): ReactNode {
  const account = useAccount();
  const post = usePostAlarmNotice();
  const [id] = useState(() => account.newId("alarm"));
  const change = useChangeAlarmNotice();
  const save = useCreateOrCorrect<NewAlarmNotice>(
    (body) => post.mutateAsync({ body }),
    (body) => change.mutateAsync({ params: { id }, body }),
  );
  const form = useContractForm({
    schema: newAlarmNotice,
    defaults: { id, status: "triggered", note: "", groupIds },
    onSubmit: async (body) => {
      await save(body);
      toast(t("Your notice is posted."));
      onPosted(id);
    },
  });
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isDirty) onBegun(true);
  }, [isDirty, onBegun]);

  return (
    <FormScreen form={form} submitLabel={t("Tell my groups")}>
      <Stack gap="xs">
        <Text variant="heading">{t("My alarm has triggered")}</Text>
        <Text tone="muted" variant="message">
          {t("A notice wakes nobody. If there is a fire or a break-in, call 112 first.")}
        </Text>
      </Stack>
      <PauseCallouts />
      <FormValue form={form} name="status">
        {(bound) => (
          <ChoiceChips
            choices={alarmStatus.options.map((value) => ({ value, label: alarmWords[value]() }))}
            hint={t("If you do not know yet, leave it at Triggered and update it later.")}
            label={t("Status")}
            {...bound}
          />
        )}
      </FormValue>
      <FormValue form={form} name="groupIds">
        {(bound) => <GroupPicker label={t("Tell", {}, "above a list of groups to tell")} {...bound} />}
      </FormValue>
      <FormTextField
        form={form}
        hint={t("For example, which door, or what neighbours can do.")}
        label={t("Note (optional)")}
        multiline
        name="note"
      />
    </FormScreen>
  );
}
