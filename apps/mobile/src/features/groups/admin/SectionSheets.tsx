import {
  useAssignSection,
  useCreateSection,
  useDeleteSection,
  useRenameSection,
  useSections,
} from "@watch/client-core/features/groups/section-queries";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type Section, sectionName } from "@watch/shared/contracts/sections";
import Layers from "lucide-react-native/icons/layers";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { Button, IconButton } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { TextSheet } from "@/ui/TextSheet";
import { toast, toastError } from "@/ui/toast";
import { t } from "@watch/shared/i18n/translate";

type NameSheetProps = { section?: Section; onSave: (name: string) => unknown; onClose: () => void };

function NameSheet({ section, ...sheet }: NameSheetProps): ReactNode {
  return (
    <TextSheet
      field={{
        label: t("Name of the section"),
        hint: t("For example: Stairwell A, or Mill Road."),
        autoFocus: true,
      }}
      initial={section?.name}
      schema={sectionName}
      submitLabel={t("Save")}
      title={section ? t("Rename section") : t("New section")}
      {...sheet}
    />
  );
}

type PutInSectionProps = {
  groupId: GroupId;
  userIds: UserId[];
  subtitle: string;
  onDone: () => void;
  onClose: () => void;
};

export function PutInSectionSheet({
  groupId,
  userIds,
  subtitle,
  onDone,
  onClose,
}: PutInSectionProps): ReactNode {
  const sections = useSections(groupId);
  const create = useCreateSection();
  const assign = useAssignSection();
  const [adding, setAdding] = useState(false);
  const params = { id: groupId };

  async function putIn(section: Section | null): Promise<void> {
    await assign.mutateAsync({ params, body: { sectionId: section?.id ?? null, userIds } });
    toast(section ? t("Now in {name}", { name: section.name }) : t("Now in no section"));
    onDone();
  }

  if (adding) {
    return (
      <NameSheet
        onClose={() => setAdding(false)}
        onSave={(name) => create.mutateAsync({ params, body: { name } }).then(putIn)}
      />
    );
  }
  return (
    <Sheet onClose={onClose} subtitle={subtitle} title={t("Put in a section")}>
      <RowCard>
        {sections.map((section) => (
          <ListRow
            key={section.id}
            onPress={() => void putIn(section).catch(toastError)}
            title={section.name}
          />
        ))}
        {sections.length > 0 && (
          <ListRow onPress={() => void putIn(null).catch(toastError)} title={t("No section")} />
        )}
        <ListRow icon={Plus} onPress={() => setAdding(true)} title={t("New section")} tone="blue" />
      </RowCard>
    </Sheet>
  );
}

/** Admin's row for adding, renaming and deleting sections. */
export function SectionsRow({ groupId }: { groupId: GroupId }): ReactNode {
  const sections = useSections(groupId);
  const create = useCreateSection();
  const rename = useRenameSection();
  const remove = useDeleteSection();
  const confirm = useConfirm();
  const [step, setStep] = useState<"closed" | "list" | "add" | Section>("closed");
  const params = { id: groupId };

  async function deleteSection({ id, name }: Section): Promise<void> {
    const agreed = await confirm({
      title: t("Delete {name}?", { name }),
      message: t("Its members stay in the group, in no section."),
      confirmLabel: t("Delete section"),
      destructive: true,
    });
    if (agreed) await remove.mutateAsync({ params: { ...params, sectionId: id } });
  }

  return (
    <>
      <ListRow
        chevron
        icon={Layers}
        onPress={() => setStep("list")}
        subtitle={
          sections.map(({ name }) => name).join(", ") || t("Stairwells or streets, for a large group")
        }
        subtitleLines={2}
        title={t("Sections")}
      />
      <Sheet onClose={() => setStep("closed")} open={step === "list"} title={t("Sections")}>
        <Text tone="muted" variant="secondary">
          {t(
            "To put people in a section, select them in the member list, or use a column of your resident list. Alerts always go to the whole group.",
          )}
        </Text>
        <Stack gap="none">
          {sections.map((section) => (
            <Row key={section.id}>
              <Stack grow>
                <Text>{section.name}</Text>
              </Stack>
              <IconButton
                icon={Pencil}
                label={t("Rename {name}", { name: section.name })}
                onPress={() => setStep(section)}
              />
              <IconButton
                icon={Trash}
                label={t("Delete {name}", { name: section.name })}
                onPress={() => void deleteSection(section).catch(toastError)}
              />
            </Row>
          ))}
        </Stack>
        <Button icon={Plus} label={t("New section")} onPress={() => setStep("add")} />
      </Sheet>
      {step === "add" && (
        <NameSheet
          onClose={() => setStep("list")}
          onSave={(name) => create.mutateAsync({ params, body: { name } })}
        />
      )}
      {typeof step === "object" && (
        <NameSheet
          onClose={() => setStep("list")}
          onSave={(name) => rename.mutateAsync({ params: { ...params, sectionId: step.id }, body: { name } })}
          section={step}
        />
      )}
    </>
  );
}
