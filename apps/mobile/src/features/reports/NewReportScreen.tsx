import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import {
  type FilledIn,
  forgetDraft,
  openDraft,
  openRefused,
  saveDraft,
} from "@watch/client-core/features/reports/draft";
import type { LocalPhoto } from "@watch/client-core/platform/session/photo-store";
import { queueReport, reportWrite, type UnsentReport } from "@watch/client-core/features/reports/writes";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useQueuedWrites } from "@watch/client-core/platform/write-queue/queue";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { MapPoint } from "@watch/shared/contracts/map-page";
import { newReport, reportCategory } from "@watch/shared/contracts/reports";
import { categoryWords, occurredAtFault } from "@watch/shared/rules/reports";
import { type ReactNode, useEffect, useState } from "react";
import { z } from "zod";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { DateTimeField } from "@/ui/DateTimeField";
import { FormScreen, FormTextField, FormValue } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";
import { categoryIcons } from "@/widgets/feed/category-icons";
import { useStartingGroups } from "@/widgets/feed/use-starting-groups";
import { GroupPicker } from "@/widgets/GroupPicker";
import type { ScreenProps } from "@/navigation/routes";
import { PhotosField } from "./PhotosField";
import { PlaceField } from "./PlaceField";
import { t } from "@watch/shared/i18n/translate";
import { DraftCallout } from "./DraftCallout";
import { PauseCallouts } from "@/widgets/groups/PauseCallouts";

const fields = newReport.pick({ category: true, description: true, groupIds: true }).extend({
  place: z.custom<MapPoint>(Boolean, { error: () => t("Use your location, or put a pin on the map.") }),
  placeWords: newReport.shape.place,
  photos: z.array(z.custom<LocalPhoto>()),
});

export function NewReportScreen({ route: { params } }: ScreenProps<"NewReport">): ReactNode {
  const account = useAccount();
  const queued = useQueuedWrites(reportWrite).find(({ id }) => id === params?.failedWriteId);
  // The form keeps what it opened with, although sending takes the report out of the queue.
  const [failed, setFailed] = useState(queued);
  if (queued && !failed) setFailed(queued);

  const stored = useQuery({
    queryKey: ["report draft", failed?.id],
    queryFn: () => (failed ? openRefused(account, failed) : openDraft(account)),
    networkMode: "always",
    staleTime: "static",
    gcTime: 0,
    meta: { stored: false },
  });
  const [discards, setDiscards] = useState(0);
  const draft = discards > 0 ? null : stored.data;
  const here = params?.groupId && [params.groupId];
  const startingGroups = useStartingGroups(draft?.groupIds?.length ? draft.groupIds : here);
  if (draft === undefined) return <PendingState query={stored} />;
  if (!startingGroups.data) return <PendingState query={startingGroups} />;

  return (
    <ReportForm
      draft={draft}
      failed={failed}
      groupIds={startingGroups.data}
      key={failed?.id ?? discards}
      onDiscarded={() => setDiscards(discards + 1)}
    />
  );
}

type ReportFormProps = {
  groupIds: GroupId[];
  draft: FilledIn | null;
  failed: UnsentReport | undefined;
  onDiscarded: () => void;
};

function ReportForm({ groupIds, draft, failed, onDiscarded }: ReportFormProps): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const [addingPhotos, setAddingPhotos] = useState(false);
  const [isKept, setIsKept] = useState(!failed);
  const form = useContractForm({
    schema: fields.extend({
      occurredAt: newReport.shape.occurredAt.superRefine((time, context) => {
        const fault = occurredAtFault(new Date(time), account.serverNow());
        if (fault) context.addIssue(fault);
      }),
    }),
    defaults: {
      category: draft?.category,
      description: draft?.description ?? "",
      occurredAt: draft?.occurredAt ?? account.serverNow().toISOString(),
      place: draft?.place,
      placeWords: draft?.placeWords ?? "",
      photos: draft?.photos ?? [],
      groupIds,
    },
    onSubmit: async ({ place, placeWords, photos, ...words }) => {
      await queueReport(account, { ...words, ...place, place: placeWords }, photos, failed);
      // The report is queued by now, so this must not show as a failure to post.
      if (!failed) await forgetDraft(account).catch(() => {});
      navigation.goBack();
    },
  });

  // Each change is stored, since Android may end the app behind the camera.
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (failed || !name) return;
          void saveDraft(account, { ...values }).then(
            () => setIsKept(true),
            () => setIsKept(false),
          );
        },
      }),
    [subscribe, account, failed],
  );

  const categories = reportCategory.options.map((value) => ({
    value,
    label: categoryWords[value](),
    icon: categoryIcons[value],
  }));
  const fieldNames = {
    category: t("Category"),
    description: t("Description"),
    occurredAt: t("Time"),
    place: t("Place"),
    placeWords: t("The place in words"),
    groupIds: t("Groups"),
  };
  // The form is long, and the field at fault may be out of sight.
  const faulty = Object.entries(fieldNames).flatMap(([name, words]) =>
    name in form.formState.errors ? words : [],
  );
  const failure =
    faulty.length > 0 ? t("Not posted yet. Check: {fields}", { fields: faulty.join(", ") }) : form.failure;

  return (
    <FormScreen
      form={{ ...form, failure, busy: form.busy || addingPhotos }}
      isKept={isKept}
      submitLabel={t("Post report")}
    >
      <PauseCallouts />
      {draft && !failed && <DraftCallout onDiscarded={onDiscarded} />}
      {failed?.error ? (
        <Callout kind="danger" message={failed.error} title={t("This report was not sent")} />
      ) : null}
      <Text tone="muted" variant="secondary">
        {t("A report wakes nobody. If someone is in danger or a crime is going on, call 112.")}
      </Text>
      <FormValue form={form} name="category">
        {(bound) => <ChoiceChips choices={categories} label={t("Category")} {...bound} />}
      </FormValue>
      <FormTextField
        form={form}
        hint={t(
          "Say what you saw or heard. Describe what people did, and leave out guesses about who they are.",
        )}
        label={t("What happened?")}
        multiline
        name="description"
      />
      <FormValue form={form} name="occurredAt">
        {(bound) => <DateTimeField label={t("When did it happen?")} {...bound} />}
      </FormValue>
      <FormValue form={form} name="place">
        {(bound) => <PlaceField {...bound} />}
      </FormValue>
      <FormTextField
        form={form}
        hint={t("For example, the bicycle shed behind number 12.")}
        label={t("The place in words (optional)")}
        name="placeWords"
      />
      <FormValue form={form} name="photos">
        {(bound) => <PhotosField onBusy={setAddingPhotos} {...bound} />}
      </FormValue>
      <FormValue form={form} name="groupIds">
        {(bound) => <GroupPicker label={t("Post to")} {...bound} />}
      </FormValue>
    </FormScreen>
  );
}
