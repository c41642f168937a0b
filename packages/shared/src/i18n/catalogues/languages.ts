// Written by `npm run translations`.
export const languages = ["en","de","fi","nl","sv"] as const;
export type Language = (typeof languages)[number];
export const languageNames: Record<Language, string> = {"en":"English","de":"Deutsch","fi":"Suomi","nl":"Nederlands","sv":"Svenska"};
export const catalogueVersions = {"de":"1taa9ul","fi":"1o2f2zw","nl":"335t6l","sv":"159tx59"};
