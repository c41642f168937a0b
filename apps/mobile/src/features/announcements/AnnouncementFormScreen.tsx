import { useNavigation } from "@react-navigation/native";
import {
  useAnnouncement,
  useChangeAnnouncement,
  useCreateAnnouncement,
} from "@watch/client-core/features/announcements/queries";
import { useGroup } from "@watch/client-core/features/groups/queries";
import { ApiError } from "@watch/client-core/platform/http/errors";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import {
  type Announcement,
  type NewAnnouncement,
  newAnnouncement,
} from "@watch/shared/contracts/announcements";
import type { Group } from "@watch/shared/contracts/groups";
import type { AnnouncementId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { lastDayBefore, midnightAfter } from "@watch/shared/rules/calendar-days";
import { addWeeks } from "date-fns/addWeeks";
import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { RowCard } from "@/ui/Card";
import { DateTimeField } from "@/ui/DateTimeField";
import { FormScreen, FormTextField, FormValue } from "@/ui/Form";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { SwitchRow } from "@/ui/ToggleRows";
import { useContractForm } from "@/ui/use-form";
import { SectionPicker } from "@/widgets/groups/SectionPicker";
import { FilesField, uploading } from "./FilesField";
import { useCreateOrCorrect } from "@/widgets/use-create-or-correct";

export function AnnouncementFormScreen({ route }: ScreenProps<"AnnouncementForm">): ReactNode {
  const { groupId, announcementId } = route.params;
  return (
    <Loaded query={useGroup(groupId)}>
      {(group) =>
        announcementId ? <Existing group={group} id={announcementId} /> : <AnnouncementForm group={group} />
      }
    </Loaded>
  );
}

function Existing({ group, id }: { group: Group; id: AnnouncementId }): ReactNode {
  return (
    <Loaded query={useAnnouncement(id)}>
      {(notice) => <AnnouncementForm group={group} notice={notice} />}
    </Loaded>
  );
}

function AnnouncementForm({ group, notice }: { group: Group; notice?: Announcement }): ReactNode {
  const navigation = useNavigation<ScreenProps<"AnnouncementForm">["navigation"]>();
  const account = useAccount();
  const [id] = useState(() => notice?.id ?? account.newId("announcement"));
  const create = useCreateAnnouncement();
  const change = useChangeAnnouncement();
  const correct = (body: NewAnnouncement): Promise<Announcement> =>
    change.mutateAsync({ params: { id }, body });
  const post = useCreateOrCorrect<NewAnnouncement>(
    (values) => create.mutateAsync({ params: { id: group.id }, body: { ...values, id } }),
    correct,
  );

  const form = useContractForm({
    schema: newAnnouncement,
    defaults: notice ?? { title: "", text: "", files: [], sectionIds: [], endsAt: null, pinned: !group.pin },
    onSubmit: async (values) => {
      if (account.queryClient.isMutating(uploading) > 0) {
        throw new ApiError(409, {
          code: "uploading",
          message: t("A file is still being added. Wait for it, then try again."),
        });
      }
      await (notice ? correct(values) : post(values));
      if (notice) navigation.goBack();
      else navigation.replace("Announcement", { announcementId: id });
    },
  });
  const replacesPin = group.pin !== null && group.pin.id !== id;

  return (
    <FormScreen form={form} submitLabel={notice ? t("Save notice") : t("Post and notify")}>
      <FormTextField form={form} label={t("Title", {}, "heading")} name="title" />
      <FormTextField form={form} label={t("Text", {}, "of a notice")} multiline name="text" />
      <FormValue form={form} name="files">
        {({ value = [], ...bound }) => (
          <FilesField {...bound} value={value.map(({ url, name = "" }) => ({ url, name }))} />
        )}
      </FormValue>
      <FormValue form={form} name="sectionIds">
        {(bound) => <SectionPicker {...bound} groupId={group.id} label={t("Who is it for?")} />}
      </FormValue>
      <RowCard>
        <FormValue form={form} name="pinned">
          {({ value = false, onChange }) => (
            <SwitchRow
              checked={value}
              onChange={onChange}
              subtitle={replacesPin ? t("The one that is pinned now stays on the noticeboard.") : undefined}
              title={t("Pin it at the top")}
            />
          )}
        </FormValue>
        <FormValue form={form} name="endsAt">
          {({ value, onChange }) => (
            <SwitchRow
              checked={Boolean(value)}
              onChange={(ends) => onChange(ends ? midnightAfter(addWeeks(account.serverNow(), 1)) : null)}
              title={t("Set an end date")}
            />
          )}
        </FormValue>
      </RowCard>
      <FormValue form={form} name="endsAt">
        {({ value, onChange, error }) =>
          value ? (
            <DateTimeField
              error={error}
              label={t("Last day")}
              mode="date"
              onChange={(day) => onChange(midnightAfter(day))}
              value={lastDayBefore(value)}
            />
          ) : null
        }
      </FormValue>
      {notice && (
        <Text tone="muted" variant="secondary">
          {t("If you change the words or files, everyone is asked to read it again.")}
        </Text>
      )}
    </FormScreen>
  );
}
