import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type ReactNode, useState } from "react";
import { space } from "@/theme/scales";
import { Button, Link } from "@/ui/Button";
import { Divider, Row } from "@/ui/Stack";
import { t } from "@watch/shared/i18n/translate";
import { PutInSectionSheet } from "./SectionSheets";

type Props = {
  groupId: GroupId;
  selected: UserId[];
  /** Left out under a table, whose heading has a box for that. */
  onSelectAll?: () => void;
  onDone: () => void;
};

export function SelectionBar({ groupId, selected, onSelectAll, onDone }: Props): ReactNode {
  const [placing, setPlacing] = useState(false);

  return (
    <>
      <Divider />
      <Row padded style={{ justifyContent: "space-between", paddingVertical: space.sm }} wrap>
        {onSelectAll ? (
          <Link label={t("Select all")} onPress={onSelectAll} />
        ) : (
          <Link label={t("Clear the selection")} onPress={onDone} />
        )}
        <Button
          disabled={selected.length === 0}
          label={t("Put {count, number} in a section", { count: selected.length })}
          onPress={() => setPlacing(true)}
          size="small"
        />
      </Row>
      {placing && (
        <PutInSectionSheet
          groupId={groupId}
          onClose={() => setPlacing(false)}
          onDone={onDone}
          subtitle={t("{count, plural, one {# selected} other {# selected}}", { count: selected.length })}
          userIds={selected}
        />
      )}
    </>
  );
}
