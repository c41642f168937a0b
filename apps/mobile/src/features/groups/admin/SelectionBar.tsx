import { fetchRoster } from "@watch/client-core/features/groups/admin-queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { RosterQuery } from "@watch/shared/contracts/group-admin";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type ReactNode, useState } from "react";
import { space } from "@/theme/scales";
import { Button, Link } from "@/ui/Button";
import { Divider, Row } from "@/ui/Stack";
import { toastError } from "@/ui/toast";
import { PutInSectionSheet } from "./SectionSheets";

type Props = {
  groupId: GroupId;
  /** What the roster is showing. Select all takes its pages that are not loaded too. */
  query: Partial<RosterQuery>;
  selected: UserId[];
  onSelect: (userIds: UserId[] | null) => void;
};

export function SelectionBar({ groupId, query, selected, onSelect }: Props): ReactNode {
  const account = useAccount();
  const [placing, setPlacing] = useState(false);

  async function selectAll(): Promise<void> {
    onSelect((await fetchRoster(account, groupId, query)).map(({ userId }) => userId));
  }

  return (
    <>
      <Divider />
      <Row padded style={{ justifyContent: "space-between", paddingVertical: space.sm }} wrap>
        <Link label="Select all" onPress={() => void selectAll().catch(toastError)} />
        <Button
          disabled={selected.length === 0}
          label={`Put ${selected.length} in a section`}
          onPress={() => setPlacing(true)}
          size="small"
        />
      </Row>
      {placing && (
        <PutInSectionSheet
          groupId={groupId}
          onClose={() => setPlacing(false)}
          onDone={() => onSelect(null)}
          subtitle={`${selected.length} selected`}
          userIds={selected}
        />
      )}
    </>
  );
}
