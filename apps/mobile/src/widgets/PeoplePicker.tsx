import { useMembers, useMyGroups } from "@watch/client-core/queries/groups";
import { useAccount } from "@watch/client-core/session/hooks";
import type { Group } from "@watch/shared/contracts/groups";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { type ReactNode, useState } from "react";
import { Link } from "../ui/Button";
import { RowCard } from "../ui/Card";
import { NoticeBox } from "../ui/NoticeBox";
import { Stack } from "../ui/Stack";
import { Loaded } from "../ui/States";
import { Text } from "../ui/Text";
import { SearchField } from "../ui/TextField";
import { CheckRow } from "../ui/ToggleRows";

type PeoplePickerProps = { value: NamedPerson[]; onChange: (people: NamedPerson[]) => void };

function PersonRow({ person, value, onChange }: PeoplePickerProps & { person: NamedPerson }): ReactNode {
  const { userId, displayName } = person;
  const others = value.filter((other) => other.userId !== userId);
  return (
    <CheckRow
      checked={others.length < value.length}
      onChange={(checked) => onChange(checked ? [...others, { userId, displayName }] : others)}
      title={displayName}
    />
  );
}

function GroupMembers({
  group,
  search,
  ...picker
}: PeoplePickerProps & { group: Group; search: string }): ReactNode {
  const { userId } = useAccount();
  const query = useMembers(group.id, search);
  return (
    <Loaded query={query}>
      {({ pages }) => {
        const people = pages.flatMap(({ items }) => items).filter((person) => person.userId !== userId);
        if (people.length === 0)
          return (
            <Text tone="muted">
              Nobody {search ? "by that name" : "else"} in {group.name}.
            </Text>
          );
        return (
          <>
            <RowCard label={group.name}>
              {people.map((person) => (
                <PersonRow key={person.userId} person={person} {...picker} />
              ))}
            </RowCard>
            {query.hasNextPage && <Link label="Show more" onPress={() => void query.fetchNextPage()} />}
          </>
        );
      }}
    </Loaded>
  );
}

/** Ticks people from the groups that the person is in. */
export function PeoplePicker(picker: PeoplePickerProps): ReactNode {
  const [search, setSearch] = useState("");
  return (
    <Stack>
      <SearchField label="Search by name" onChangeText={setSearch} value={search} />
      <Loaded query={useMyGroups()}>
        {({ items }) =>
          items.length === 0 ? (
            <NoticeBox message="You can choose people from your groups. Create or join one first." />
          ) : (
            items.map((group) => <GroupMembers group={group} key={group.id} search={search} {...picker} />)
          )
        }
      </Loaded>
    </Stack>
  );
}
