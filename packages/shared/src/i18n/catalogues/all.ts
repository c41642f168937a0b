// Written by `npm run translations`.
import de from "./de.json" with { type: "json" };
import fi from "./fi.json" with { type: "json" };
import nl from "./nl.json" with { type: "json" };
import sv from "./sv.json" with { type: "json" };

export const allCatalogues = { en: {}, de, fi, nl, sv };
