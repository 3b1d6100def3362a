/* Stand-ins for interface that the operating system draws on a phone. */

:root {
  --system-surface: #ffffff;
  --system-fill: #f2f0f3;
  --system-text: #1b1020;
  --system-secondary-text: #666666;
  --system-accent: #d12a45;
  --wheel-row-height: 40px;
  --map-land: #f5f1ec;
  --map-water: #b9dcf2;
  --map-park: #d0e9c6;
  --map-street: #ffffff;
  --map-road: #fde3ac;
  --map-label: #6b6470;
}

@media (prefers-color-scheme: dark) {
  :root {
    --system-surface: #2a232e;
    --system-fill: #3b3340;
    --system-text: #f7f2f8;
    --system-secondary-text: #bdb4c2;
    --map-land: #26222b;
    --map-water: #17304a;
    --map-park: #22382c;
    --map-street: #37323e;
    --map-road: #574c46;
    --map-label: #b4acba;
  }
}

.system-ui {
  box-sizing: border-box;
  border: 0;
  background: var(--system-surface);
  color: var(--system-text);
  font:
    15px/1.35 NunitoSans-Regular,
    system-ui,
    sans-serif;
}

.system-ui :is(h2, strong, button) {
  font-family: NunitoSans-Bold, system-ui, sans-serif;
  font-weight: normal;
}

.system-ui :is(h2, p) {
  margin: 0;
}

.system-ui button {
  min-height: 48px;
  border: 0;
  border-radius: 16px;
  background: var(--system-fill);
  color: inherit;
  font-size: 16px;
  cursor: pointer;
}

.system-ui .system-primary {
  background: var(--system-accent);
  color: #ffffff;
}

.system-banner {
  position: fixed;
  z-index: 100000;
  inset: 8px 8px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 22px;
  box-shadow: 0 8px 32px rgb(27 16 32 / 25%);
  overflow-wrap: anywhere;
  cursor: pointer;
}

.system-banner small {
  color: var(--system-secondary-text);
}

.system-banner-actions {
  display: flex;
  gap: 8px;
}

.system-banner-actions button {
  flex: 1;
  margin-top: 10px;
}

.system-dialog {
  width: min(340px, 90vw);
  padding: 24px;
  border-radius: 28px;
}

.system-dialog :is(form, label) {
  display: grid;
  gap: 10px;
}

.system-dialog input {
  min-width: 0;
  padding: 14px;
  border: 1px solid var(--system-secondary-text);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}

.system-backdrop,
.system-dialog::backdrop {
  position: fixed;
  inset: 0;
  background: rgb(0 0 0 / 40%);
}

.system-sheet {
  position: fixed;
  inset: auto 0 0;
  display: grid;
  gap: 8px;
  padding: 24px 24px 34px;
  border-radius: 32px 32px 0 0;
}

.picker-wheels {
  position: relative;
  display: flex;
  isolation: isolate;
  mask-image: linear-gradient(
    transparent,
    #000000 35%,
    #000000 65%,
    transparent
  );
}

.picker-wheels::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: calc(2 * var(--wheel-row-height)) 0;
  border-radius: 12px;
  background: var(--system-fill);
}

.picker-wheel {
  flex: 1;
  box-sizing: border-box;
  height: calc(5 * var(--wheel-row-height));
  padding: calc(2 * var(--wheel-row-height)) 0;
  outline: 0;
  overflow-y: scroll;
  scroll-snap-type: y mandatory;
  scrollbar-width: none;
  color: var(--system-secondary-text);
  font-size: 19px;
  line-height: var(--wheel-row-height);
  text-align: center;
  white-space: nowrap;
}

.picker-wheel > div {
  height: var(--wheel-row-height);
  scroll-snap-align: center;
  cursor: pointer;
}

.picker-wheel > [aria-selected='true'] {
  color: var(--system-text);
  font-family: NunitoSans-Bold, system-ui, sans-serif;
}

.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: var(--map-land);
  direction: ltr;
  touch-action: none;
  user-select: none;
}

.map text {
  fill: var(--map-label);
  stroke: var(--map-land);
  stroke-width: 3px;
  paint-order: stroke;
  font:
    11px NunitoSans-SemiBold,
    system-ui,
    sans-serif;
  text-anchor: middle;
}

.map-pin {
  position: absolute;
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  transform: translate(-50%, -100%);
  cursor: pointer;
}
