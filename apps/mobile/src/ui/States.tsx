import { errorMessage, isFinalError } from "@watch/client-core/platform/http/errors";
import { t } from "@watch/shared/i18n/translate";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { Button } from "./Button";
import { type Glyph, Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { useCramped } from "./use-cramped";

export type EmptyStateProps = {
  title: string;
  /** What to do next. */
  hint: string;
  icon?: Glyph;
  action?: { label: string; onPress: () => void; icon?: Glyph };
};

export function EmptyState({ title, hint, icon, action }: EmptyStateProps): ReactNode {
  const cramped = useCramped();
  return (
    <Stack centred style={[styles.state, cramped && styles.tight]}>
      {icon && !cramped && <Icon glyph={icon} size={32} tone="muted" />}
      <Text centred variant="action">
        {title}
      </Text>
      <Text centred tone="muted" variant="message">
        {hint}
      </Text>
      {action && <Button icon={Plus} {...action} />}
    </Stack>
  );
}

export function LoadingState({ label = t("Loading") }: { label?: string }): ReactNode {
  return (
    <Stack centred style={styles.state}>
      <ActivityIndicator aria-label={label} color={useColours().blueText} size="large" />
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const isFinal = isFinalError(error);
  return (
    <Stack centred role="alert" style={styles.state}>
      <Icon glyph={isFinal ? CircleAlert : CloudOff} size={32} tone="muted" />
      <Text centred variant="message">
        {errorMessage(error)}
      </Text>
      {!isFinal && <Button kind="outline" label={t("Try again")} onPress={() => void onRetry()} />}
    </Stack>
  );
}

export type QueryProgress = { error: unknown; isPaused: boolean; refetch: () => unknown };

/** What to show while a query has no data: its failure, the lack of a connection, or a spinner. */
export function PendingState({ query }: { query: QueryProgress }): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPaused) {
    return (
      <EmptyState
        hint={t("This will load when you are back online.")}
        icon={CloudOff}
        title={t("Not loaded yet")}
      />
    );
  }
  return <LoadingState />;
}

type LoadedProps<Data> = {
  query: QueryProgress & { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data once there is any, cached or fresh. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  return query.data === undefined ? <PendingState query={query} /> : children(query.data);
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.huge, paddingHorizontal: space.lg },
  tight: { paddingVertical: space.lg },
});
