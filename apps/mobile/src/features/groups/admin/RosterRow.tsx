import type { RosterEntry } from "@watch/shared/contracts/group-admin";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme/scales";
import { Chip } from "@/ui/Badge";
import { Divider, Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { CheckRow } from "@/ui/ToggleRows";
import { MemberRow, RoleChip } from "@/widgets/groups/MemberRow";
import { dateWords, dotted, memberDetails } from "@/widgets/groups/words";
import type { Chosen } from "./MemberSheets";
import { reachLooks, wakeLook } from "./reach";
import { NamesakeMarkOf } from "@/widgets/groups/NameMarks";

type RosterRowProps = {
  entry: RosterEntry;
  sectionName: string | undefined;
  asTable: boolean;
  choose: (chosen: Chosen) => void;
  /** Undefined unless members are being selected. */
  ticked: boolean | undefined;
  tick: (userId: UserId, checked: boolean) => void;
};

export const RosterRow = memo(function RosterRow(props: RosterRowProps): ReactNode {
  const { entry, sectionName, asTable, choose, ticked, tick } = props;
  const section = sectionName !== undefined && `Section: ${sectionName}`;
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
  const onPress = (): void => choose({ entry, step: "menu" });
  const reach = <Chip {...reachLooks[entry.lastReach]().chip} />;
  const atNight = <Chip {...wakeLook(entry.waysToWake)} />;
  if (!asTable) {
    return (
      <MemberRow chevron member={entry} onPress={onPress} subtitle={dotted(memberDetails(entry), section)}>
        <Row gap="xs" wrap>
          <RoleChip role={entry.role} title={entry.title} />
          {atNight}
          {entry.lastReach !== "untested" && reach}
        </Row>
      </MemberRow>
    );
  }
  const cells = [
    <Text key="address" variant="message">
      {dotted(entry.addressLabel, section)}
    </Text>,
    entry.role === "member" ? (
      <Text key="role" tone="muted" variant="secondary">
        Member
      </Text>
    ) : (
      <RoleChip key="role" role={entry.role} />
    ),
    <Text key="joined" tone="muted" variant="secondary">
      {dateWords(entry.joinedAt)}
    </Text>,
    atNight,
    reach,
  ];
  return <MemberRow member={entry} onPress={onPress} trailing={<Cells cells={cells} />} />;
});

const columnWidths = [150, 100, 95, 140, 130];

function Cells({ cells }: { cells: ReactNode[] }): ReactNode {
  return columnWidths.map((width, index) => (
    <View key={index} style={{ width }}>
      {cells[index]}
    </View>
  ));
}

function heading(words: string): ReactNode {
  return (
    <Text tone="muted" variant="capitals">
      {words}
    </Text>
  );
}

export function TableHead({ place }: { place: string }): ReactNode {
  return (
    <>
      <Row gap="md" padded style={styles.head}>
        <Stack grow>{heading("Name")}</Stack>
        <Cells cells={[place, "Role", "Joined", t("At night"), "Last alert"].map(heading)} />
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ head: { paddingVertical: space.sm } });
