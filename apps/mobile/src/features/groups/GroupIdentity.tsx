import type { Group, GroupType } from "@watch/shared/contracts/groups";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import Building2 from "lucide-react-native/icons/building-2";
import Eye from "lucide-react-native/icons/eye";
import House from "lucide-react-native/icons/house";
import Trees from "lucide-react-native/icons/trees";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import type { Glyph } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { dotted } from "@/widgets/groups/words";
import { t } from "@watch/shared/i18n/translate";

export const typeIcons: Record<GroupType, Glyph> = {
  watch: Eye,
  community: Trees,
  homeowners: House,
  renters: Building2,
  other: Users,
};

export function typeAndSize({ type, memberCount }: Pick<Group, "type" | "memberCount">): string {
  return dotted(
    groupTypeWords(type).name,
    t("{count, plural, one {# member} other {# members}}", { count: memberCount }).replace(" ", "\u00a0"),
  );
}

/** A numbered paragraph gets a hanging indent. */
function Line({ line }: { line: string }): ReactNode {
  const [, number, words = line] = /^(\d{1,2}[.)]) +(.+)/.exec(line) ?? [];
  return (
    <Row style={{ alignItems: "flex-start" }}>
      {number ? (
        <Text style={{ flexShrink: 0 }} tone="muted">
          {number}
        </Text>
      ) : null}
      <Text selectable>{words}</Text>
    </Row>
  );
}

/** One of the group's own texts under its heading, or nothing if it is empty. */
export function GroupText({ heading, text }: { heading: string; text: string }): ReactNode {
  if (text === "") return null;
  return (
    <Stack gap="sm">
      <Text role="heading" tone="muted" variant="capitals">
        {heading}
      </Text>
      {text.split(/\n+/).map((line, index) => (
        <Line key={index} line={line} />
      ))}
    </Stack>
  );
}
