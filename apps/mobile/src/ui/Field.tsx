import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { radius, space, target, typeScale } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Text } from "./Text";

export type FieldWords = { label: string; hint?: string; error?: string };

/** With an `id`, the error and the hint get the ids `id-error` and `id-hint`. */
type FieldProps = FieldWords & { id?: string; children: ReactNode };

/** A label above any control, with its hint and its error beneath. */
export function Field({ label, hint, error, id, children }: FieldProps): ReactNode {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <View style={useFieldStyles().field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text id={id && `${id}-error`} tone="danger" variant="secondary" weight="medium">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text id={id && `${id}-hint`} tone="muted" variant="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = themedStyles((colours) => ({
  field: { gap: 6 },
  box: {
    minHeight: target.normal,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.fieldEdge,
    backgroundColor: colours.card,
  },
  invalid: { borderColor: colours.dangerText },
  text: { fontSize: typeScale.body.fontSize, color: colours.textStrong },
}));
