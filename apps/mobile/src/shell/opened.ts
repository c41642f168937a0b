import { createContext } from "react";

/** False while the opening still covers the screens. */
export const OpenedContext = createContext(false);
