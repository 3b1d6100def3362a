/* Tokens and element defaults, shared by the console and the public pages. */

@font-face {
  font-family: 'Nunito Sans';
  font-weight: 200 1000;
  font-display: swap;
  src: url('../fonts/nunito-sans-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-02CC, U+1E00-1EFF;
}

@font-face {
  font-family: 'Nunito Sans';
  font-weight: 200 1000;
  font-display: swap;
  src: url('../fonts/nunito-sans-latin.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC;
}

:root {
  color-scheme: light dark;
  --primary: #d12a45;
  --primary-text: #c4213c;
  --primary-tint: #fff0f3;
  --on-primary: #ffffff;
  --text: #1b1020;
  --text-secondary: #666666;
  --surface: #ffffff;
  --background: #f7f7f7;
  --fill: #f5f5f5;
  --divider: #e8e8e8;
  --field-border: #8a8a8a;
  --success: #137333;
  --success-tint: #e3f5e9;
  --warning: #7a4b00;
  --warning-tint: #fff3d1;
  --danger: #b3261e;
  --danger-tint: #fdeceb;
  --info: #1769aa;
  --info-tint: #e6f1fb;
  --backdrop: rgb(27 16 32 / 55%);
  --shadow: 0 16px 48px rgb(27 16 32 / 14%);
  --on-art: #1b1020;
  --peach: linear-gradient(150deg, #ffe3d3, #ffb3a7);
  --sky: linear-gradient(150deg, #ddebff, #afc2fa);
  --sun: linear-gradient(150deg, #fff1c2, #ffd08a);
  --mint: linear-gradient(150deg, #ddf5e6, #9fdcc0);
  --lilac: linear-gradient(150deg, #f0e2ff, #cdb0f2);
  --rose: linear-gradient(150deg, #ffe4ee, #f9b0cb);
  --radius-small: 12px;
  --radius-control: 16px;
  --radius-card: 24px;
  --radius-sheet: 32px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-text: #ff8fa1;
    --primary-tint: #3b1a25;
    --text: #f6f1f7;
    --text-secondary: #b5acba;
    --surface: #201925;
    --background: #151019;
    --fill: #2c2432;
    --divider: #382f3f;
    --success: #7fd79c;
    --success-tint: #17331f;
    --warning: #ffd08a;
    --warning-tint: #3a2c12;
    --danger: #ffa39c;
    --danger-tint: #3f1b1a;
    --info: #93c8f5;
    --info-tint: #152c40;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.45 'Nunito Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 800;
}

a {
  color: var(--primary-text);
  font-weight: 700;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.375em;
  height: 1.375em;
  fill: currentcolor;
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.member-text {
  unicode-bidi: plaintext;
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.stack.tight {
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary-text);
  font-size: 1.625rem;
  font-weight: 800;
  text-decoration: none;
}
