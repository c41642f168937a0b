import { useChangeMember } from "@watch/client-core/features/groups/admin-queries";
import { addressLabel, type Group } from "@watch/shared/contracts/groups";
import type { UserId } from "@watch/shared/contracts/ids";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import type { ReactNode } from "react";
import { TextSheet } from "@/ui/TextSheet";
import { t } from "@watch/shared/i18n/translate";

type AddressSheetProps = {
  group: Group;
  member: { userId: UserId; addressLabel: string | null };
  title: string;
  subtitle?: string;
  onClose: () => void;
};

export function AddressSheet({ group, member, ...sheet }: AddressSheetProps): ReactNode {
  const change = useChangeMember();
  const { place, placeExample } = groupTypeWords(group.type);
  return (
    <TextSheet
      field={{
        label: place,
        hint: t("For example: {example}. Other members do not see it, only coordinators.", {
          example: placeExample,
        }),
      }}
      initial={member.addressLabel ?? ""}
      onSave={(text) =>
        change.mutateAsync({ params: { id: group.id, userId: member.userId }, body: { addressLabel: text } })
      }
      schema={addressLabel}
      submitLabel={t("Save")}
      {...sheet}
    />
  );
}
