import { type Language, languages } from "@watch/shared/i18n/catalogues/languages";
import { chooseLanguage, withLanguage } from "@watch/shared/i18n/translate";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { storage } from "../storage/storage";
import { borrowCatalogue, declareLanguage, loadCatalogue, markPageLanguage } from "./catalogues";

/** On a bad signal the app opens in English, rather than keep an emergency waiting for its catalogue. */
const LONGEST_WAIT_MS = 3000;
const RETRY_MS = 5000;

/** The language on screen. Null until its catalogue is there. */
export const useShownLanguage = create<Language | null>(() => null);

/** `choice` is null while the app follows the phone. `unsaved`: it was made here, and the account has yet to hear. */
export const useLanguageChoice = create(
  persist<{ choice: Language | null; unsaved: boolean }>(() => ({ choice: null, unsaved: false }), {
    name: "language",
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

function languageIn(locale: string): Language | undefined {
  return languages.find((language) => language === locale.split("-")[0]);
}

function phoneLocales(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

export function wantedLanguage(): Language {
  return useLanguageChoice.getState().choice ?? phoneLocales().map(languageIn).find(Boolean) ?? "en";
}

function show(language: Language): void {
  chooseLanguage(
    language,
    phoneLocales().find((locale) => locale.includes("-") && languageIn(locale) === language),
  );
  markPageLanguage(language);
  useShownLanguage.setState(language, true);
}

async function showWanted(): Promise<void> {
  const language = wantedLanguage();
  if (language === useShownLanguage.getState()) return;
  await loadCatalogue(language);
  if (language !== wantedLanguage()) return;
  show(language);
  declareLanguage(language);
}

function showAnything(): void {
  if (!useShownLanguage.getState()) show("en");
}

/** Returns the function that stops it. */
export function followLanguage(): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  function follow(): void {
    clearTimeout(retry);
    showWanted().catch(() => {
      showAnything();
      retry = setTimeout(follow, RETRY_MS);
    });
  }
  const timer = setTimeout(showAnything, LONGEST_WAIT_MS);
  const following = Promise.resolve(useLanguageChoice.persist.rehydrate()).then(() => {
    follow();
    return useLanguageChoice.subscribe(follow);
  });
  return () => {
    clearTimeout(timer);
    clearTimeout(retry);
    void following.then((stop) => stop());
  };
}

/** Words a text for others, such as a poster in its group's language. Rejects if that cannot be downloaded. */
export async function wordedIn(language: Language, word: () => string): Promise<string> {
  await borrowCatalogue(language);
  return withLanguage(language, word);
}

/** Rejects, and changes nothing, if the language cannot be downloaded. */
export async function changeLanguage(choice: Language): Promise<void> {
  await loadCatalogue(choice);
  useLanguageChoice.setState({ choice, unsaved: true });
}
