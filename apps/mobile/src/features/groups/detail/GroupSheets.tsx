import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { AddressSheet } from "@/widgets/groups/AddressSheet";
import { SuccessorSheet } from "../leaving/SuccessorSheet";
import { LeaveSheet } from "../leaving/LeaveSheet";
import type { GroupPartProps, GroupSheet } from "../sheets";
import { AboutSheet } from "./AboutSheet";

export function GroupSheets({
  group,
  sheet,
  openSheet,
}: GroupPartProps & { sheet: GroupSheet | null }): ReactNode {
  const { userId } = useAccount();
  const common = { group, onClose: (): void => openSheet(null) };
  const sheets: Record<GroupSheet, ReactNode> = {
    about: <AboutSheet group={group} openSheet={openSheet} />,
    address: (
      <AddressSheet
        member={{ userId, addressLabel: group.addressLabel }}
        title={t("Where you live")}
        {...common}
      />
    ),
    promote: <SuccessorSheet purpose="promote" {...common} />,
    handOver: <SuccessorSheet purpose="handOver" {...common} />,
    leave: <LeaveSheet {...common} />,
  };
  return sheet && sheets[sheet];
}
