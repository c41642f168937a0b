// Written by `npm run translations`.
export const languages = ["en","de","fi","nl","sv"] as const;
export type Language = (typeof languages)[number];
export const languageNames: Record<Language, string> = {"en":"English","de":"Deutsch","fi":"Suomi","nl":"Nederlands","sv":"Svenska"};
export const catalogueVersions = {"de":"1ttml1f","fi":"qg1xrn","nl":"1mo3pb1","sv":"15qs2sz"};
