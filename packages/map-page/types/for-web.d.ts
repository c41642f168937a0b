/** The page without its script, which it loads from our own server: the security policy bars inline scripts. */
export function mapPageHtml(appBaseUrl: string): string;
