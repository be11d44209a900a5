/* Makes the browser preview behave and look like the phone. */

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: #14171e;
}

/* "clip" stops the browser from scrolling to an input in a sheet that is still sliding in. */
#root {
  display: flex;
  overflow: clip;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* TextField draws its own focus ring. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its size, as on a phone. With no size, FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser would let the Tab key reach the transparent chart of the next song. */
[data-testid='preloaded-chart'] {
  visibility: hidden;
}

/* The proportions of a phone's switch. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}

div:first-child:has(+ div + input[role='switch']) {
  height: 100%;
  border-radius: 14px !important;
}

div:has(+ input[role='switch']) {
  top: 3px;
  left: 3px;
  width: 22px !important;
  height: 22px !important;
  margin: 0 !important;
  background-color: #fff !important;
}

div:has(+ input[role='switch']:checked) {
  left: 23px;
}

input[type='date'] {
  padding: 12px;
  border: 0;
  border-radius: 12px;
  font: 16px system-ui;
}

dialog {
  width: min(86vw, 820px);
  border: 0;
  border-radius: 12px;
  font: 15px system-ui;
}

dialog header {
  display: flex;
  justify-content: space-between;
  font-weight: 700;
}

dialog iframe {
  width: 100%;
  height: 70vh;
  margin: 12px 0;
  border: 0;
}

dialog pre {
  white-space: pre-wrap;
}
