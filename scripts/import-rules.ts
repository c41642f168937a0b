export interface Import {
  from: string;
  /** A source file, or the name of a library. */
  to: string;
}

/** For each file or folder, the siblings that it imports, with one import as the evidence. */
type Graph = Map<string, Map<string, Import>>;

/** A browser's twin, `x.web.ts`, counts as `x.ts`. */
function moduleOf(file: string): string[] {
  return file.replace(/(\.web)?\.tsx?$/, ".ts").split("/");
}

/** An import links the two siblings at which its paths part. A package counts as one folder. */
function siblingGraph(imports: Import[]): Graph {
  const graph: Graph = new Map();
  for (const each of imports) {
    const [from, to] = [moduleOf(each.from), moduleOf(each.to)];
    const fork = from.findIndex((name, depth) => name !== to[depth]);
    if (fork < 0) continue;
    const sibling = (path: string[]): string => path.slice(0, Math.max(fork + 1, 2)).join("/");
    graph.set(sibling(from), (graph.get(sibling(from)) ?? new Map()).set(sibling(to), each));
  }
  return graph;
}

function shortestCircle(graph: Graph, start: string): Import[] | undefined {
  const routes = new Map<string, Import[]>([[start, []]]);
  for (const [place, route] of routes) {
    for (const [next, step] of graph.get(place) ?? []) {
      if (next === start) return [...route, step];
      if (!routes.has(next)) routes.set(next, [...route, step]);
    }
  }
  return undefined;
}

/** Foreign keys cross features in both directions. */
function isBetweenTables({ from, to }: Import): boolean {
  return from.endsWith("tables.ts") && to.endsWith("tables.ts");
}

/** A folder of the app imports only itself and those after it. */
const APP_LAYERS = ["shell", "features", "widgets", "navigation", "ui", "theme", "device"];
const DEVICE_MODULE = /^(expo-(?!(image|status-bar)$)|@react-native-|react-native-webview)/;

function placeInApp(file: string): { layer: string; folder: string } | undefined {
  const [, layer, folder = ""] = /^apps\/mobile\/src\/(\w+)\/([^/]+)/.exec(file) ?? [];
  return layer === undefined ? undefined : { layer, folder };
}

function appFault(each: Import): string | undefined {
  const [from, to] = [placeInApp(each.from), placeInApp(each.to)];
  if (!from) return undefined;
  if (from.layer !== "device" && DEVICE_MODULE.test(each.to)) return "Only device/ imports device modules";
  if (!to) return undefined;
  if (APP_LAYERS.indexOf(to.layer) < APP_LAYERS.indexOf(from.layer))
    return `The app's imports go ${APP_LAYERS.join(" → ")}`;
  if (from.layer === "features" && to.layer === "features" && from.folder !== to.folder)
    return "A feature of the app imports another";
  return undefined;
}

export function importFaults(imports: Import[]): string[] {
  const show = ({ from, to }: Import): string => `  ${from} → ${to}`;
  const graph = siblingGraph(imports.filter((each) => !isBetweenTables(each)));
  const circles = [...graph.keys()].flatMap(
    (start) => shortestCircle(graph, start)?.map(show).toSorted().join("\n") ?? [],
  );
  return [
    ...imports
      .filter(({ from, to }) => from.includes("/platform/") && to.includes("/features/"))
      .map((each) => `platform/ imports a feature:\n${show(each)}`),
    ...imports.flatMap((each) => {
      const fault = appFault(each);
      return fault ? `${fault}:\n${show(each)}` : [];
    }),
    ...[...new Set(circles)].map((circle) => `Import circle:\n${circle}`),
  ];
}
