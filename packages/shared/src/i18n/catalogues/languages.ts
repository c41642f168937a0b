// Written by `npm run translations`.
export const languages = ["en","de","fi","nl","sv"] as const;
export type Language = (typeof languages)[number];
export const languageNames: Record<Language, string> = {"en":"English","de":"Deutsch","fi":"Suomi","nl":"Nederlands","sv":"Svenska"};
export const catalogueVersions = {"de":"335t6l","fi":"335t6l","nl":"335t6l","sv":"335t6l"};
