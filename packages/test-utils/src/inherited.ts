const { PATH, BUN_JSC_useOMGJIT } = process.env;

/** All that a server under test gets of our own environment, which may hold a real DATABASE_URL or SMTP_URL. */
export const inherited = { PATH, BUN_JSC_useOMGJIT };
