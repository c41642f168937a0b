// Written by `npm run translations`.
export const languages = ["en","de","fi","nl","sv"] as const;
export type Language = (typeof languages)[number];
export const languageNames: Record<Language, string> = {"en":"English","de":"Deutsch","fi":"Suomi","nl":"Nederlands","sv":"Svenska"};
export const catalogueVersions = {"de":"5d4va4","fi":"165yc8n","nl":"1ib4h5a","sv":"1giyi5i"};
