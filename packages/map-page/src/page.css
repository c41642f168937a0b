body {
  margin: 0;
}

.map {
  position: fixed !important;
  inset: 0;
  background: var(--land);
  color: var(--text);
  font:
    14px system-ui,
    sans-serif;
}
.world .map {
  background: var(--sea);
}
.leaflet-world-pane {
  z-index: 100;
  visibility: hidden;
}
.world .leaflet-world-pane {
  visibility: visible;
}
.country {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--border);
  stroke-width: 0.7;
}
.accuracy {
  fill: var(--report);
  fill-opacity: 0.15;
  stroke: var(--report);
  stroke-width: 2;
}

/* A drop whose tip is the place. Its sign tells the kinds apart without colour. */
.pin {
  --fill: var(--report);
  --sign: "●";
}
.pin.alert {
  --fill: var(--alert);
  --sign: "!";
}
.pin.muted {
  --fill: var(--ended);
  --sign: "–";
}
.pin::before,
.pin::after {
  position: absolute;
  left: 8px;
  top: 10px;
  width: 32px;
  height: 32px;
  box-sizing: border-box;
}
.pin::before {
  content: "";
  background: var(--fill);
  border: 2px solid var(--on-pin);
  border-radius: 50% 50% 0;
  transform: rotate(45deg);
}
.pin::after {
  content: var(--sign);
  color: var(--on-pin);
  font:
    700 18px/31px system-ui,
    sans-serif;
  text-align: center;
}
.pin:active {
  opacity: 0.7;
}

.map .leaflet-bar {
  border: 1px solid var(--border);
  border-radius: 10px;
  overflow: hidden;
}
.map .leaflet-bar a {
  width: 48px;
  height: 48px;
  line-height: 48px;
  background: var(--panel);
  border-color: var(--border);
  color: var(--text);
  outline-offset: -3px;
}
.map .leaflet-bar a.leaflet-disabled {
  color: var(--border);
}

.notice,
.credit,
.crosshair {
  position: absolute;
  z-index: 800;
  pointer-events: none;
}
.notice {
  top: 10px;
  left: 10px;
  max-width: calc(100% - 104px);
  padding: 6px 10px;
  background: var(--panel);
  border: 1px solid var(--border);
  border-radius: 10px;
}
/* On a map this small it would cover the pin in the middle. */
@media (max-width: 260px) {
  .notice {
    inset: auto auto 22px 0;
    max-width: none;
    padding: 2px 8px;
    font-size: 12px;
  }
}
.credit {
  right: 0;
  bottom: 0;
  padding: 2px 8px;
  background: var(--panel);
  font-size: 12px;
}
.credit:empty {
  display: none;
}
.picking .crosshair {
  top: calc(50% - 12px);
  left: calc(50% - 12px);
  width: 24px;
  height: 24px;
  background:
    linear-gradient(var(--text), var(--text)) center / 2px 100% no-repeat,
    linear-gradient(var(--text), var(--text)) center / 100% 2px no-repeat;
}
