import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import { catalogueVersions, type Language } from "@watch/shared/i18n/catalogues/languages";
import { addCatalogue, type Catalogue, hasCatalogue } from "@watch/shared/i18n/translate";
import axios from "axios";
import { prepareOfflineStart } from "../lifecycle/offline-start";
import { storage } from "../storage/storage";

type Kept = { language: Language; version: string; catalogue: Catalogue };

async function fetchCatalogue(language: Language, version: string): Promise<Catalogue> {
  const { data } = await axios.get<Catalogue>(`${WEB_APP_ROOT}/languages/${language}-${version}.json`);
  addCatalogue(language, data);
  return data;
}

/** Only the chosen language is downloaded. It is kept, and serves until a newer version has arrived. */
export async function loadCatalogue(language: Language): Promise<void> {
  if (language === "en") return;
  const version = catalogueVersions[language];
  async function download(): Promise<void> {
    const catalogue = await fetchCatalogue(language, version);
    storage
      .setItem("catalogue", JSON.stringify({ language, version, catalogue } satisfies Kept))
      .catch(() => {});
  }

  const kept = JSON.parse((await storage.getItem("catalogue").catch(() => null)) ?? "null") as Kept | null;
  if (kept?.language !== language) return download();
  addCatalogue(language, kept.catalogue);
  if (kept.version !== version) download().catch(() => {});
}

/** Another language, for this visit only. The kept one stays. */
export async function borrowCatalogue(language: Language): Promise<void> {
  if (language !== "en" && !hasCatalogue(language))
    await fetchCatalogue(language, catalogueVersions[language]);
}

/** For screen readers and hyphenation. */
export function markPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** For the cover and manifest that the server words. */
export function declareLanguage(language: Language): void {
  document.cookie = `language=${language}; path=${WEB_APP_ROOT}; max-age=31536000; samesite=lax`;
  prepareOfflineStart(language);
}
