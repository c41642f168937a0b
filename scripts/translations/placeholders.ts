import { compileMessageOrThrow, type CompiledMessage } from "@lingui/message-utils/compileMessage";

function namesIn(message: CompiledMessage, pluralForms: string[]): string[] {
  return message.flatMap((token) => {
    if (typeof token === "string") return [];
    const [name, type, cases] = token;
    if (typeof cases !== "object" || !cases) return [name];
    const lacking = (type === "plural" ? pluralForms : ["other"]).find((form) => !(form in cases));
    if (lacking) throw new Error(`{${name}} has no form for "${lacking}"`);
    return [
      name,
      ...Object.values(cases).flatMap((each) => (Array.isArray(each) ? namesIn(each, pluralForms) : [])),
    ];
  });
}

/** The names that an ICU message uses, in order. Throws if it is broken, or lacks one of the language's plural forms. */
export function placeholdersOf(message: string, language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...new Set(namesIn(compileMessageOrThrow(message), pluralCategories))].toSorted();
}
