import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { Field, type FieldWords } from "@/ui/Field";
import { Loaded } from "@/ui/States";
import { CheckRow } from "@/ui/ToggleRows";
import { NoGroupCallout } from "./groups/NoGroupCallout";

type GroupPickerProps = Partial<FieldWords> & {
  value: readonly GroupId[];
  onChange: (groupIds: GroupId[]) => void;
};

/** Ticks one or more of the groups that the person can post to. */
export function GroupPicker({ value, onChange, label = t("Groups"), ...words }: GroupPickerProps): ReactNode {
  return (
    <Field label={label} {...words}>
      <Loaded query={useMyGroups()}>
        {({ items }) => {
          const groups = items.filter((group) => mayDo(group, "post"));
          if (groups.length === 0) return <NoGroupCallout />;
          // A group that has since been left has no row to untick it with.
          const ticked = value.filter((id) => groups.some((group) => group.id === id));
          return (
            <RowCard>
              {groups.map(({ id, name, memberCount }) => (
                <CheckRow
                  checked={ticked.includes(id)}
                  key={id}

                  onChange={(checked) =>
                    onChange(checked ? [...ticked, id] : ticked.filter((other) => other !== id))
                  }
                  subtitle={
                    memberCount === 1
                      ? t("Only you")
                      : t("{count, plural, one {# member} other {# members}}", { count: memberCount })
                  }
                  title={name}
                />
              ))}
            </RowCard>
          );
        }}
      </Loaded>
    </Field>
  );
}
