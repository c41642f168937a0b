/** Props for a text field that takes an e-mail address. */
export const emailField = { autoCapitalize: "none", autoCorrect: false, inputMode: "email" } as const;

/** Props for a text field that takes a code from a mail or a text. */
export const codeField = {
  autoComplete: "one-time-code",
  autoFocus: true,
  code: true,
  inputMode: "numeric",
  textContentType: "oneTimeCode",
} as const;
