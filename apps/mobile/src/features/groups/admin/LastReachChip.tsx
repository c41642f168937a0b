import type { LastReach } from "@watch/shared/contracts/group-admin";
import type { ReactNode } from "react";
import { Chip } from "@/ui/Badge";
import { reachLooks } from "./reach";

export function LastReachChip({ reach }: { reach: LastReach }): ReactNode {
  const { chip } = reachLooks[reach]();
  return chip && <Chip {...chip} />;
}
