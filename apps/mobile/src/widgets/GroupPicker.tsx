import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { Field, type FieldWords } from "@/ui/Field";
import { Loaded } from "@/ui/States";
import { CheckRow } from "@/ui/ToggleRows";
import { NoGroupCallout } from "./groups/NoGroupCallout";
import { pauseEnd } from "./groups/pause-words";
import { useServerNow } from "./use-server-now";

type GroupPickerProps = Partial<FieldWords> & {
  value: readonly GroupId[];
  onChange: (groupIds: GroupId[]) => void;
};

type GroupRowProps = { group: Group; checked: boolean; onChange: (checked: boolean) => void };

function GroupRow({ group, checked, onChange }: GroupRowProps): ReactNode {
  const { name, memberCount } = group;
  const pausedUntil = pauseEnd(group, useServerNow());
  const members =
    memberCount === 1
      ? t("Only you")
      : t("{count, plural, one {# member} other {# members}}", { count: memberCount });
  return (
    <CheckRow
      checked={checked}
      disabled={pausedUntil !== undefined && !checked}
      onChange={onChange}
      subtitle={pausedUntil ? t("Paused until {time}", { time: pausedUntil }) : members}
      title={name}
    />
  );
}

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
              {groups.map((group) => (
                <GroupRow
                  checked={ticked.includes(group.id)}
                  group={group}
                  key={group.id}
                  onChange={(checked) =>
                    onChange(checked ? [...ticked, group.id] : ticked.filter((id) => id !== group.id))
                  }
                />
              ))}
            </RowCard>
          );
        }}
      </Loaded>
    </Field>
  );
}
