import type { Alert } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { responseWords } from "@watch/shared/rules/alert-answers";
import { NamesakeMarkOf } from "../groups/NameMarks";

export function Helpers({ alert: { helpers, drill } }: { alert: Alert }): ReactNode {
  if (helpers.length === 0) return null;
  return (
    <RowCard label={t("Who has answered")}>
      {helpers.map((helper) => (
        <ListRow
          key={helper.userId}
          leading={<Avatar name={helper.displayName} />}
          marks={<NamesakeMarkOf userId={helper.userId} />}
          subtitle={responseWords(helper, drill)}
          title={helper.displayName}
        />
      ))}
    </RowCard>
  );
}
