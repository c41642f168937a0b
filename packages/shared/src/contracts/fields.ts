import { z } from "zod";
import { languages } from "../i18n/catalogues/languages";
import { sizes } from "../limits";
import { plainDigits } from "./digits";
import { canonicalEmail } from "./email";
import { ids } from "./ids";
import { currentLanguage, t } from "../i18n/translate";

// Zod's own messages are precise, but only in English.
z.config({ customError: () => (currentLanguage() === "en" ? undefined : t("This is not valid.")) });

export const instant = z.iso.datetime({
  offset: true,
  error: () => t("Give a date and time with its offset."),
});

export const emailAddress = z
  .string({ error: () => t("Enter your e-mail address.") })
  .overwrite(canonicalEmail)
  .max(sizes.emailAddress, { error: () => t("That address is too long.") })
  .regex(z.regexes.html5Email, { error: () => t("Enter an address like name@example.org."), abort: true })
  .regex(/@.+\..{2,}$/, { error: () => t("Enter an address like name@example.org.") });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

// Control characters, direction overrides and half characters: they cannot be stored, or can disguise a text.
// oxlint-disable-next-line no-control-regex
const unprintable = /[\u0000-\u0008\u000b-\u001f\u007f\u202a-\u202e\ud800-\udfff]/gu;

/** True for a text of only spaces and characters that draw nothing of their own. */
export function looksEmpty(text: string): boolean {
  return !/[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/u.test(text);
}

function bounded(schema: z.ZodString, min: number, max: number): z.ZodString {
  return schema
    .overwrite((value) => (looksEmpty(value) ? "" : value.trim()))
    .min(min, {
      error: () => (min > 1 ? t("Write at least {min} characters.", { min }) : t("Fill this in.")),
    })
    .max(max, { error: () => t("Keep it to {max} characters or fewer.", { max }) });
}

const printable = z
  .string({ error: () => t("Fill this in.") })
  .overwrite((value) => value.replace(unprintable, "").normalize());

/** A person's text, which may have several lines. */
export function paragraph(min: number, max: number): z.ZodString {
  return bounded(printable, min, max);
}

/** A person's text on one line, such as a name. */
export function line(min: number, max: number): z.ZodString {
  return bounded(
    printable.overwrite((value) => value.replace(/\s+/g, " ")),
    min,
    max,
  );
}

export function distinctIds<Kind extends z.ZodType>(
  id: Kind,
  min: number,
  max: number,
  tooFew: () => string,
): z.ZodArray<Kind> {
  return z
    .array(id, { error: tooFew })
    .min(min, { error: tooFew })
    .max(max, { error: () => t("Choose {max} at most.", { max }) })
    .overwrite((list) => [...new Set(list)]);
}

export const targetGroupIds = distinctIds(ids.group, 1, sizes.groupsPerPerson, () =>
  t("Choose at least one group."),
);

/** A code from a mail or a text, as it is typed or pasted. */
export const sixDigits = z
  .string({ error: () => t("Enter the six digits.") })
  .max(sizes.token)
  .transform((code) => plainDigits(code).replace(/[\s\p{Cf}-]/gu, ""))
  .pipe(z.string().regex(/^\d{6}$/, { error: () => t("Enter the six digits.") }));

/** The arguments of a `refine` that refuses an empty change, with the error at its main field. */
export function changesSomething(
  field: string,
): [(change: object) => boolean, { path: string[]; error: () => string }] {
  return [
    (change) => Object.keys(change).length > 0,
    { path: [field], error: () => t("Say what to change.") },
  ];
}

export const language = z.enum(languages);
