import { type Language, languageNames, languages } from "@watch/shared/i18n/catalogues/languages";
import { currentLanguage, t } from "@watch/shared/i18n/translate";
import Check from "lucide-react-native/icons/check";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { changeLanguage } from "@/device/language/language";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { toast } from "@/ui/toast";

function choose(language: Language): void {
  changeLanguage(language).catch(() => toast(t("You need a connection to change the language.")));
}

export function LanguageChoice(): ReactNode {
  const [open, setOpen] = useState(false);
  const actions = languages.map((language) => ({
    label: languageNames[language],
    icon: language === currentLanguage() ? Check : Globe,
    onPress: () => choose(language),
  }));
  return (
    <>
      <ListRow
        chevron
        detail={languageNames[currentLanguage()]}
        icon={Globe}
        onPress={() => setOpen(true)}
        title={t("Language")}
      />
      <Sheet actions={actions} onClose={() => setOpen(false)} open={open} title={t("Language")} />
    </>
  );
}
