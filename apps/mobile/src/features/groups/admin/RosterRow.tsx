import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { memo, type ReactNode } from "react";
import { Chip } from "@/ui/Badge";
import { Row } from "@/ui/Stack";
import { TableRow } from "@/ui/Table";
import { CheckRow } from "@/ui/ToggleRows";
import { MemberRow, RoleChip } from "@/widgets/groups/MemberRow";
import { NamesakeMarkOf } from "@/widgets/groups/NameMarks";
import { dotted, memberDetails } from "@/widgets/groups/words";
import type { Chosen } from "./MemberSheets";
import { LastReachChip } from "./LastReachChip";
import { wakeLook } from "./reach";
import type { RosterColumn } from "./use-roster-columns";

type RosterRowProps = {
  entry: RosterEntry;
  sectionName: string | undefined;
  columns: RosterColumn[] | undefined;
  choose: (chosen: Chosen) => void;
  /** Undefined unless members are being selected. */
  ticked: boolean | undefined;
  tick: (userId: UserId, checked: boolean) => void;
};

export const RosterRow = memo(function RosterRow(props: RosterRowProps): ReactNode {
  const { entry, sectionName, columns, choose, ticked, tick } = props;
  const onPress = (): void => choose({ entry, step: "menu" });
  if (columns) {
    const box =
      ticked === undefined
        ? undefined
        : {
            label: dotted(entry.displayName, entry.addressLabel),
            checked: ticked,
            onPress: () => tick(entry.userId, !ticked),
          };
    return <TableRow columns={columns} item={entry} onPress={onPress} tick={box} />;
  }
  const section = sectionName !== undefined && t("Section: {sectionName}", { sectionName });
  if (ticked !== undefined) {
    return (
      <CheckRow
        checked={ticked}
        onChange={(checked) => tick(entry.userId, checked)}
        subtitle={dotted(entry.addressLabel, section)}
        marks={<NamesakeMarkOf userId={entry.userId} />}
        title={entry.displayName}
      />
    );
  }
  return (
    <MemberRow chevron member={entry} onPress={onPress} subtitle={dotted(memberDetails(entry), section)}>
      <Row gap="xs" wrap>
        <RoleChip role={entry.role} title={entry.title} />
        <Chip {...wakeLook(entry.waysToWake)} />
        <LastReachChip reach={entry.lastReach} />
      </Row>
    </MemberRow>
  );
});
