// Brings each PO file in packages/shared/locales up to date with the source, and compiles the catalogues.
// With --check it writes nothing. It fails on a missing or broken translation, and on words that bypass t().
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { basename } from "node:path";
import { formatter } from "@lingui/format-po";
import { generateMessageId } from "@lingui/message-utils/generateMessageId";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { messageKey } from "@watch/shared/i18n/message-key";
import { addCatalogue, withLanguage } from "@watch/shared/i18n/translate";
import { nativeWords } from "../../apps/mobile/src/device/language/native-words";
import { findMessages, type Message } from "./find-messages";
import { placeholdersOf } from "./placeholders";

const SOURCES = [
  "apps/{mobile,api}/src/**/*.{ts,tsx}",
  "packages/{shared,client-core}/src/**/*.ts",
  "packages/resident-list/src/errors.ts",
];
/** The operator's commands and settings stay in English. */
const ENGLISH =
  /\.test\.|\/catalogues\/|^apps\/api\/src\/(index|features\/map\/demo-|ops\/|platform\/(db\/|mail\/|realtime\/peers|settings|http\/(openapi|api-docs|declared)))/;
const COMPILED = "packages/shared/src/i18n/catalogues";

const po = formatter({ lineNumbers: false });
const faults: string[] = [];

function filesMatching(pattern: string): string[] {
  return [...new Bun.Glob(pattern).scanSync()].toSorted();
}

function keep(file: string, contents: string): void {
  if (existsSync(file) && readFileSync(file, "utf8") === contents) return;
  if (process.argv.includes("--check")) faults.push(`${file} is out of date. Run: npm run translations`);
  else writeFileSync(file, contents);
}

function checkPlaceholders(
  place: string,
  message: string,
  language: string,
  expected: () => string[] | undefined,
): void {
  try {
    const found = placeholdersOf(message, language).join();
    const wanted = expected()?.toSorted().join() ?? found;
    if (found !== wanted) throw new Error(`it must use {${wanted}}`);
  } catch (error) {
    faults.push(`${place} "${message}": ${(error as Error).message}`);
  }
}

async function update(filename: string, byKey: Map<string, Message[]>): Promise<void> {
  const locale = basename(filename, ".po");
  const existing = readFileSync(filename, "utf8");
  const about = { locale, sourceLocale: "en", filename, existing };
  const old = Object.values(await po.parse(existing, about));
  const known = new Map(
    old.map(({ message = "", context, translation }) => [messageKey(message, context ?? ""), translation]),
  );
  const entries = [...byKey].map(([key, uses]) => {
    const { english: message, context } = uses[0] as Message;
    const translation = known.get(key) ?? "";
    if (translation) checkPlaceholders(filename, translation, locale, () => placeholdersOf(message, "en"));
    const origin = [...new Set(uses.map(({ file }) => basename(file)))]
      .slice(0, 3)
      .map((file): [string] => [file]);
    return [generateMessageId(message, context), { key, message, context, translation, origin }] as const;
  });
  const missing = entries.filter(([, { translation }]) => !translation).length;
  if (missing > 0) faults.push(`${filename} lacks ${missing} of ${entries.length} translations`);
  keep(filename, await po.serialize(Object.fromEntries(entries), about));
  const compiled = entries.flatMap(([, { key, translation }]) => (translation ? [[key, translation]] : []));
  keep(`${COMPILED}/${locale}.json`, `${JSON.stringify(Object.fromEntries(compiled), null, 1)}\n`);
}

function listLanguages(translated: string[]): void {
  const heading = "// Written by `npm run translations`.\n";
  const languages = ["en", ...translated];
  const versions = translated.map((code) => [
    code,
    messageKey(readFileSync(`${COMPILED}/${code}.json`, "utf8")),
  ]);
  const names = languages.map((code) => {
    const name = new Intl.DisplayNames(code, { type: "language" }).of(code) ?? code;
    return [code, name.charAt(0).toUpperCase() + name.slice(1)];
  });
  keep(
    `${COMPILED}/languages.ts`,
    `${heading}export const languages = ${JSON.stringify(languages)} as const;
export type Language = (typeof languages)[number];
export const languageNames: Record<Language, string> = ${JSON.stringify(Object.fromEntries(names))};
export const catalogueVersions = ${JSON.stringify(Object.fromEntries(versions))};\n`,
  );
  const imports = translated
    .map((code) => `import ${code} from "./${code}.json" with { type: "json" };\n`)
    .join("");
  keep(
    `${COMPILED}/all.ts`,
    `${heading}${imports}\nexport const allCatalogues = { en: {}, ${translated.join(", ")} };\n`,
  );
}

/** Expo reads these while it makes the iOS and Android projects, where it cannot run `t`. */
function listNativeWords(translated: Language[]): void {
  for (const code of translated)
    addCatalogue(code, JSON.parse(readFileSync(`${COMPILED}/${code}.json`, "utf8")));
  const words = (["en", ...translated] as const).map((code) => [code, withLanguage(code, nativeWords)]);
  keep("apps/mobile/assets/native-words.json", `${JSON.stringify(Object.fromEntries(words), null, 2)}\n`);
}

const found = SOURCES.flatMap(filesMatching)
  .filter((file) => !ENGLISH.test(file))
  .map((file) => findMessages(file, readFileSync(file, "utf8")));
faults.push(...found.flatMap((each) => each.faults));
const messages = found.flatMap((each) => each.messages);
for (const { file, english, names } of messages) checkPlaceholders(file, english, "en", () => names);

const byKey = Map.groupBy(messages, ({ english, context }) => messageKey(english, context));
for (const uses of byKey.values()) {
  const texts = new Set(uses.map(({ english }) => english));
  if (texts.size > 1)
    faults.push(`These have the same key, so give one a context: ${[...texts].join(" | ")}`);
}

const poFiles = filesMatching("packages/shared/locales/*.po");
for (const file of poFiles) await update(file, byKey);
const codes = poFiles.map((file) => basename(file, ".po") as Language);
listLanguages(codes);
listNativeWords(codes);

for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
