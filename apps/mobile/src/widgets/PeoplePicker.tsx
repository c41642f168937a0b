import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useNeighbours } from "@watch/client-core/features/groups/neighbours";
import type { Group } from "@watch/shared/contracts/groups";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import { mayDo } from "@watch/shared/rules/group-access";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { Stack } from "@/ui/Stack";
import { EmptyState, Loaded, PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { SearchField } from "@/ui/TextField";
import { CheckRow } from "@/ui/ToggleRows";
import { useSearch } from "@/ui/use-search";
import { NoGroupCallout } from "./groups/NoGroupCallout";
import { useInviteAction } from "./groups/use-invite-action";
import { namesOfGroups, nobodyFound } from "./groups/words";
import { NameMarks } from "./groups/NameMarks";

type PeoplePickerProps = { value: NamedPerson[]; onChange: (people: NamedPerson[]) => void };

/** Ticks people from the groups that the person is in. */
export function PeoplePicker(picker: PeoplePickerProps): ReactNode {
  return (
    <Loaded query={useMyGroups()}>
      {({ items }) => (items.length === 0 ? <NoGroupCallout /> : <Neighbours groups={items} {...picker} />)}
    </Loaded>
  );
}

function Neighbours({ groups, value, onChange }: PeoplePickerProps & { groups: Group[] }): ReactNode {
  const search = useSearch();
  const invite = useInviteAction(groups.find((group) => mayDo(group, "administer")));
  const query = useNeighbours(search.words);
  const people = query.data?.items ?? [];
  // Whoever is ticked stays in view, whatever the search, so that they can be unticked.
  const chosenElsewhere = value.filter((chosen) => !people.some(({ userId }) => userId === chosen.userId));

  function row({ userId, displayName }: NamedPerson, subtitle?: string): ReactNode {
    const others = value.filter((other) => other.userId !== userId);
    return (
      <CheckRow
        checked={others.length < value.length}
        key={userId}
        marks={<NameMarks userId={userId} />}
        onChange={(checked) => onChange(checked ? [...others, { userId, displayName }] : others)}
        subtitle={subtitle}
        subtitleLines={1}
        title={displayName}
      />
    );
  }

  return (
    <Stack>
      <SearchField label={t("Search by name")} {...search.field} />
      {query.data?.nextCursor && (
        <Text tone="muted" variant="secondary">
          {t("Not everyone is shown. Type a name to find the others.")}
        </Text>
      )}
      {chosenElsewhere.length + people.length > 0 && (
        <RowCard>
          {chosenElsewhere.map((person) => row(person))}
          {people.map((person) =>
            row(person, groups.length > 1 ? namesOfGroups(groups, person.groupIds) : undefined),
          )}
        </RowCard>
      )}
      {!query.data && <PendingState query={query} />}
      {query.data &&
        people.length === 0 &&
        (search.words ? (
          <EmptyState {...nobodyFound()} />
        ) : (
          <EmptyState
            action={invite}
            hint={t("Once your neighbours have joined, you can choose them here.")}
            title={t("Nobody else is in your groups yet")}
          />
        ))}
    </Stack>
  );
}
