import type { NewComplaint } from "@watch/shared/contracts/complaints";
import type { ReactNode } from "react";
import { Link } from "@/ui/Button";
import { useComplaintAction } from "./use-complaint-action";

export function ComplaintLink({ label, ...about }: NewComplaint & { label?: string }): ReactNode {
  const action = useComplaintAction()(about);
  return <Link label={label ?? action.label} onPress={action.onPress} />;
}
