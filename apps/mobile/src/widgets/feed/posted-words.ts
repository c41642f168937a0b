import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";

export function postedWords(createdAt: string, now: Date, groupNames: string): string {
  const age = ageWords(createdAt, now);
  return groupNames ? t("Posted {age} to {groupNames}", { age, groupNames }) : t("Posted {age}", { age });
}
