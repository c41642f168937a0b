import { registerRootComponent } from "expo";
// Modules run on first use (metro.config.js). These must run at the start.
import "./src/device/accessibility/announce";
import "./src/device/lifecycle/background-timers";
import "./src/device/lifecycle/install";
import "./src/device/media/siren";
import "./src/device/notifications/notifications";
import { App } from "./src/shell/App";

registerRootComponent(App);
