import { t } from "@watch/shared/i18n/translate";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, type Ref, useId } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { space, target } from "@/theme/scales";
import { useColours, useScheme } from "@/theme/theme";
import { IconButton } from "./Button";
import { Field, type FieldWords, useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { Row } from "./Stack";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare input under every field, in the theme's colours. */
export function ThemedInput({ style, ...rest }: InputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance={useScheme()}
      placeholderTextColor={useColours().textMuted}
      style={[useFieldStyles().text, style]}
      {...rest}
    />
  );
}

export type TextFieldProps = FieldWords &
  Omit<InputProps, "style"> & {
    /** Large, spaced characters, for a code that is copied from a mail or from paper. */
    code?: boolean;
    /** Room for a text of several paragraphs. */
    tall?: boolean;
    /** A button at its right. */
    action?: ReactNode;
  };

export function TextField({ label, hint, error, code, tall, action, ...input }: TextFieldProps): ReactNode {
  const field = useFieldStyles();
  const id = useId();
  // A browser has no `accessibilityHint`.
  const describedBy = {
    "aria-describedby": [error && `${id}-error`, hint && `${id}-hint`].filter(Boolean).join(" ") || undefined,
  };
  return (
    <Field error={error} hint={hint} id={id} label={label}>
      <Row>
        <ThemedInput
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          aria-label={label}
          style={[
            field.box,
            styles.input,
            Boolean(error) && field.invalid,
            input.multiline && styles.multiline,
            tall && styles.tall,
            code && styles.code,
          ]}
          {...describedBy}
          {...input}
        />
        {action}
      </Row>
    </Field>
  );
}

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

/** The label shows as the placeholder. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.search}>
      <ThemedInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        placeholder={label}
        style={[useFieldStyles().box, styles.searchInput, value !== "" && styles.clearable]}
        value={value}
      />
      <View style={styles.lens}>
        <Icon glyph={Search} size={18} tone="muted" />
      </View>
      {value !== "" && (
        <View style={styles.clear}>
          <IconButton icon={X} label={t("Clear the search")} onPress={() => onChangeText("")} tone="muted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  multiline: { minHeight: 112, textAlignVertical: "top" },
  tall: { minHeight: 240 },
  code: { fontSize: 24, fontWeight: "600", letterSpacing: 4, textAlign: "center" },
  search: { justifyContent: "center" },
  searchInput: { paddingLeft: 40 },
  clearable: { paddingRight: target.normal },
  lens: { position: "absolute", left: space.md, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
