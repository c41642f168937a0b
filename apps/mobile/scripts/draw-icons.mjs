// Draws the app's icons into assets/ and public/icons/. Run it after changing the drawing: node scripts/draw-icons.mjs
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const NIGHT = "#111827";
const EMERGENCY = "#b91c1c";
const LAMP = "#fbbf24";

/** Three houses at night, one with its window lit. `scale` leaves the margin that each use needs. */
function houses({ scale, ground, corner = 0, walls = "#ffffff", neighbours = "#54abed", lamp = LAMP }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <mask id="gap"><rect width="100" height="100" fill="#fff"/>
      <path d="M50 18 72 39V82H28V39Z" stroke="#000" stroke-width="13" stroke-linejoin="round"/></mask>
    <mask id="window"><rect width="100" height="100" fill="#fff"/><rect x="40" y="44" width="20" height="20" rx="3"/></mask>
    ${ground ? `<rect width="100" height="100" rx="${corner}" fill="${ground}"/>` : ""}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke-width="5" stroke-linejoin="round">
      <path d="M4 54 19 40 34 54V80H4ZM66 54 81 40 96 54V80H66Z" fill="${neighbours}" stroke="${neighbours}" mask="url(#gap)"/>
      <path d="M50 18 72 39V80H28V39Z" fill="${walls}" stroke="${walls}" mask="url(#window)"/>
      <rect x="42.5" y="46.5" width="15" height="15" rx="1.5" fill="${lamp}"/>
    </g></svg>`;
}

const oneColour = { neighbours: "#ffffff", lamp: "#ffffff" };
const rounded = { scale: 0.8, ground: NIGHT, corner: 22 };
const pictures = {
  "assets/icon.png": [1024, { scale: 0.74, ground: NIGHT }],
  "assets/icon-foreground.png": [1024, { scale: 0.52 }],
  "assets/icon-monochrome.png": [1024, { scale: 0.52, ...oneColour }],
  "assets/notification.png": [96, { scale: 0.95, ...oneColour }],
  "assets/splash.png": [512, { scale: 0.8 }],
  "assets/favicon.png": [192, rounded],
  "public/icons/192.png": [192, rounded],
  "public/icons/512.png": [512, rounded],
  "public/icons/maskable.png": [512, { scale: 0.62, ground: NIGHT }],
  "public/icons/apple.png": [180, { scale: 0.74, ground: NIGHT }],
  "public/icons/badge.png": [96, { scale: 0.95, ...oneColour }],
  "public/icons/emergency.png": [192, { scale: 0.68, ground: EMERGENCY, corner: 50, ...oneColour }],
};

for (const [name, [size, drawing]] of Object.entries(pictures)) {
  await sharp(Buffer.from(houses(drawing)), { density: (72 * size) / 100 })
    .resize(size)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${name}`, import.meta.url)));
}
