import { useMarksOf } from "@watch/client-core/features/groups/name-marks";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { ConversationId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { CoordinatorMark, NamesakeMark } from "@watch/shared/contracts/name-marks";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Chip } from "@/ui/Badge";
import { Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { dotted } from "./words";

type Person = { userId: UserId | null | undefined };

type Place = {
  /** Where they wrote: a coordinator of one group is none in another. Outside any group, all shared groups count. */
  within?: (GroupId | ConversationId)[];
};

/** Goes beside a person's name, in a row that wraps. The marks are drawn chips, which no typed name can imitate. */
export function NameMarks({ userId, within }: Person & Place): ReactNode {
  const { roles, namesake } = useMarksOf()(userId);
  return (
    <>
      {roles.length > 0 && <RolesWithin roles={roles} within={within} />}
      {namesake && <NamesakeChip {...namesake} />}
    </>
  );
}

/** For where a person's role is shown already, or does not matter. */
export function NamesakeMarkOf({ userId }: Person): ReactNode {
  const { namesake } = useMarksOf()(userId);
  return namesake && <NamesakeChip {...namesake} />;
}

/** People who have been chosen, one under the other. */
export function MarkedNames({ people }: { people: NamedPerson[] }): ReactNode {
  return people.map(({ userId, displayName }) => (
    <Row key={userId} wrap>
      <Text variant="secondary">{displayName}</Text>
      <NamesakeMarkOf userId={userId} />
    </Row>
  ));
}

export function CoordinatorChip({
  title,
  groupName,
}: {
  title?: string | null;
  groupName?: string;
}): ReactNode {
  const role = groupName ? t("Coordinator of {groupName}", { groupName }) : t("Coordinator");
  return <Chip icon={ShieldCheck} kind="blue" label={dotted(role, title ?? null)} />;
}

function RolesWithin({ roles, within = [] }: Place & { roles: CoordinatorMark[] }): ReactNode {
  const mine = useMyGroups().data?.items ?? [];
  const named = mine.filter(({ id }) => within.includes(id));
  const here = named.length > 0 ? named : mine;
  const held = here.flatMap(({ id, name }) =>
    roles.filter(({ groupId }) => groupId === id).map(({ title }) => ({ title, name })),
  );
  const [first] = held;
  return (
    first && (
      <CoordinatorChip groupName={held.length < here.length ? first.name : undefined} title={first.title} />
    )
  );
}

function NamesakeChip({ number }: NamesakeMark): ReactNode {
  const label = number === null ? t("Same name, has left") : t("Same name, no. {number}", { number });
  return <Chip icon={Users} kind={number === 1 ? "muted" : "pinned"} label={label} />;
}
