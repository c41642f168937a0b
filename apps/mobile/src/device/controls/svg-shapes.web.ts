// What icons are drawn with in a browser, in place of react-native-svg's wrappers around the same elements.
// metro.config.js hands this module to the icon library.
export const Svg = "svg";
export const Circle = "circle";
export const Ellipse = "ellipse";
export const Line = "line";
export const Path = "path";
export const Polyline = "polyline";
export const Rect = "rect";
