@tailwind base;
@tailwind components;
@tailwind utilities;

/* NativeWind compiles only class selectors for phones, so the rest applies to the browser. */
@font-face {
  font-family: Onest-Regular;
  src: url('./src/assets/fonts/Onest-Regular.woff2') format('woff2');
  font-display: swap;
}
@font-face {
  font-family: Onest-SemiBold;
  src: url('./src/assets/fonts/Onest-SemiBold.woff2') format('woff2');
  font-display: swap;
}
@font-face {
  font-family: Onest-Bold;
  src: url('./src/assets/fonts/Onest-Bold.woff2') format('woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

html[class~='dark'] {
  color-scheme: dark;
}

body {
  margin: 0;
  overflow: hidden;
  background-color: rgb(var(--color-page));
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

/* React Navigation gives a covered screen `display: none`. Its list would then measure every row
   as 0 px high, mount hundreds more and lose its scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

div {
  scrollbar-width: thin;
}

body :focus-visible {
  outline: 2px solid rgb(var(--color-violet));
  outline-offset: -2px;
}

/* Fields show focus on their own border. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

textarea {
  field-sizing: content;
}
