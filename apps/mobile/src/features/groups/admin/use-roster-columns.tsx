import { useSections } from "@watch/client-core/features/groups/section-queries";
import type { RosterEntry, RosterOrder } from "@watch/shared/contracts/group-admin";
import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { paneWidth } from "@/theme/scales";
import { Chip } from "@/ui/Badge";
import { Row } from "@/ui/Stack";
import type { TableColumn } from "@/ui/Table";
import { Text } from "@/ui/Text";
import { useWide } from "@/ui/use-wide";
import { RoleChip } from "@/widgets/groups/MemberRow";
import { NamesakeMarkOf } from "@/widgets/groups/NameMarks";
import { dateWords } from "@/widgets/groups/words";
import { LastReachChip } from "./LastReachChip";
import { wakeLook } from "./reach";

const ROOM_FOR_EVERY_COLUMN = 800;

export type RosterColumn = TableColumn<RosterEntry>;

function plain(words: string | null | undefined): ReactNode {
  return <Text variant="secondary">{words}</Text>;
}

function name({ userId, displayName, role, title }: RosterEntry): ReactNode {
  return (
    <Row style={{ rowGap: 0 }} wrap>
      <Text tone="strong" variant="message" weight="medium">
        {displayName}
      </Text>
      <RoleChip role={role} title={title} />
      <NamesakeMarkOf userId={userId} />
    </Row>
  );
}

const atNight = ({ waysToWake }: RosterEntry): ReactNode => <Chip {...wakeLook(waysToWake)} />;
const lastAlert = ({ lastReach }: RosterEntry): ReactNode => <LastReachChip reach={lastReach} />;

type Options = {
  group: Group;
  hadAlert: boolean;
  order: RosterOrder;
  setOrder: (order: RosterOrder) => void;
};

/** Undefined where there is no room for a table. A group has no column for what it does not use. */
export function useRosterColumns({ group, hadAlert, order, setOrder }: Options): RosterColumn[] | undefined {
  const sections = useSections(group.id);
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const roomy = (wide ? width - paneWidth.rail - paneWidth.menu : width) / fontScale >= ROOM_FOR_EVERY_COLUMN;
  if (!wide && !roomy) return undefined;

  const by = (wanted: RosterOrder): RosterColumn["sort"] => ({
    active: order === wanted,
    onPress: () => setOrder(wanted),
  });
  const columns: (RosterColumn | false)[] = [
    { heading: t("Name"), share: 20, cell: name, sort: by("name") },
    {
      heading: groupTypeWords(group.type).place,
      share: 11,
      cell: ({ addressLabel }) => plain(addressLabel),
      sort: by("address"),
    },
    sections.length > 0 && {
      heading: t("Section"),
      share: 10,
      cell: ({ sectionId }) => plain(sections.find(({ id }) => id === sectionId)?.name),
    },
    roomy && {
      heading: t("Joined"),
      share: 10,
      cell: ({ joinedAt }) => plain(dateWords(joinedAt)),
      sort: by("newest"),
    },
    { heading: t("At night"), share: 16, cell: atNight },
    roomy && hadAlert && { heading: t("Last alert"), share: 14, cell: lastAlert },
  ];
  return columns.filter((column) => column !== false);
}
