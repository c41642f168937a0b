/** The whole page, with its script inside. */
export const mapPageHtml: string;

/** The operator's street tiles as a bundled asset, or null when there were none at build time. */
export const bundledStreetsAsset: number | null;
