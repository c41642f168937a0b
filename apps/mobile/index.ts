import { registerRootComponent } from "expo";
// Modules run on first use (metro.config.js). These set something up that must be there before then.
import "./src/device/accessibility/announce";
import "./src/device/lifecycle/background-timers";
import "./src/device/notifications/notifications";
import { App } from "./src/shell/App";

registerRootComponent(App);
