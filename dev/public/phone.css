/* Simulates a phone. The classes `keyboard-open` and `large-text` go on the html element. */

html {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --keyboard-height: 300px;
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
}

@media (max-height: 700px) {
  html {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --keyboard-height: 216px;
  }
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* Positions modals against the body, which the keyboard shortens. */
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
[tabindex='-1']:focus,
[role='dialog'] :focus:not([role]) {
  outline: none;
}

/* react-native-safe-area-context measures the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html.keyboard-open {
  --inset-bottom: 0px;
}

html.keyboard-open body {
  height: calc(100% - var(--keyboard-height));
}

html.keyboard-open::after {
  content: '';
  display: block;
  box-sizing: border-box;
  height: var(--keyboard-height);
  border: solid light-dark(#d1d4da, #2b2b2d);
  border-width: 8px 0 calc(var(--keyboard-height) * 0.2) 6px;
  background:
    linear-gradient(90deg, transparent 85%, light-dark(#d1d4da, #2b2b2d) 0) 0
      0 / 10% 100%,
    linear-gradient(
        light-dark(#fff, #6b6b6d) 80%,
        light-dark(#d1d4da, #2b2b2d) 0
      )
      0 0 / 100% 25%;
}

/* A phone mirrors the textAlign of a Text in a right-to-left layout. */
html[dir='rtl'] :is(div, [role='heading'])[style*='text-align: left'] {
  text-align: right !important;
}

html[dir='rtl'] :is(div, [role='heading'])[style*='text-align: right'] {
  text-align: left !important;
}

/* The browser ignores maxFontSizeMultiplier, so headings and tabs repeat the app's caps here. */
html.large-text
  :is(div[dir='auto'], input, textarea):not(
    [aria-hidden],
    [aria-hidden] *,
    [role='img']
  ) {
  zoom: 2;
}

html.large-text
  :is([role='heading'], [role='tab'] div[dir='auto']:not([aria-hidden])) {
  zoom: 1.3 !important;
}

/* The hidden copy of a growing field's text, which gives the field its height. */
html.large-text div[aria-hidden]:has(+ textarea) {
  zoom: 2;
}
