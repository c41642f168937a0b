import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { type Control, type FieldValues, type Path, type PathValue, useController } from "react-hook-form";
import { useHoldRedraw } from "@/device/language/hold";
import { Button } from "./Button";
import { type Question, useConfirm } from "./confirm";
import { Callout } from "./Callout";
import { Screen, type ScreenLayoutProps } from "./Screen";
import { TextField, type TextFieldProps } from "./TextField";
import type { ContractForm } from "./use-form";

type Binding<Input extends FieldValues, Output, Name> = {
  form: { control: Control<Input, unknown, Output> };
  name: Name;
};

export function FormTextField<Input extends FieldValues, Output>(
  props: Binding<Input, Output, Path<Input>> & Omit<TextFieldProps, "value" | "onChangeText" | "error">,
): ReactNode {
  const { form, name, ...rest } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      value={value ?? ""}
      {...rest}
    />
  );
}

type Bound<Value> = { value: Value; onChange: (value: Value) => void; error: string | undefined };

/** Binds any other control: `<FormValue form={form} name="type">{(bound) => <ChoiceChips {...bound} … />}</FormValue>`. */
export function FormValue<Input extends FieldValues, Output, Name extends Path<Input>>(
  props: Binding<Input, Output, Name> & { children: (bound: Bound<PathValue<Input, Name>>) => ReactNode },
): ReactNode {
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  return props.children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}

export function discardQuestion(): Question {
  return {
    title: t("Leave without saving?"),
    message: t("What you have entered here will be lost."),
    confirmLabel: t("Discard"),
    cancelLabel: t("Keep editing"),
    destructive: true,
  };
}

/** Asks before the screen closes with unsaved work in it, unless `mayLeave` says that it is being saved. */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => boolean = () => false): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  useHoldRedraw(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    if (mayLeave()) return navigation.dispatch(data.action);
    void confirm(discardQuestion()).then((leave) => leave && navigation.dispatch(data.action));
  });
}

type SubmitProps<Input extends FieldValues, Output> = {
  form: ContractForm<Input, Output>;
  label: string;
  large?: boolean;
};

/** The form's main button, with the reason above it when saving failed. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
  large,
}: SubmitProps<Input, Output>): ReactNode {
  return (
    <>
      {form.failure ? <Callout kind="danger" message={form.failure} /> : null}
      <Button busy={form.busy} label={label} onPress={form.submit} size={large ? "large" : "normal"} />
    </>
  );
}

type FormScreenProps<Input extends FieldValues, Output> = ScreenLayoutProps & {
  form: ContractForm<Input, Output>;
  submitLabel: string;
  /** What is entered is stored as a draft, so leaving asks nothing. */
  isKept?: boolean;
};

/** A whole screen for one form: the button stays above the keyboard, and leaving with changes asks first. */
export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
): ReactNode {
  const { form, submitLabel, isKept, footer, ...screen } = props;
  useLeaveGuard(form.formState.isDirty && !isKept, form.isSaving);
  return (
    <Screen
      footer={
        <>
          <SubmitButton form={form} label={submitLabel} />
          {footer}
        </>
      }
      margin="form"
      {...screen}
    />
  );
}
