@font-face {
  font-family: Roboto-Regular;
  src: url('../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  font-weight: 500;
  src: url('../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  font-weight: 700;
  src: url('../assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --gap: 16px;
  --page-background: light-dark(#dde3de, #0e110f);
  --frame-width: 390px;
  --frame-height: min(844px, 100vh - 3 * var(--gap));
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page-background);
  font-family: Roboto-Regular, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
  background: Canvas;
}

/*
 * React Navigation gives a covered screen `display: none`. Its rows would then measure 0 px, and
 * FlashList would mount all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* It leaves an inactive tab behind the active one, where the Tab key would still reach it. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A browser's Tab key also reaches the screen under a dialog. */
#root [aria-hidden='true']:has(~ * [aria-modal='true']),
#root [role='dialog'][aria-hidden='true'] {
  interactivity: inert;
}

/* Fields draw their own focus border. */
#root :is(input, textarea, [tabindex='-1']) {
  outline: none;
}

.tab-notice {
  margin: auto;
  padding: 32px;
  text-align: center;
  line-height: 1.5;
}

.webcam-video,
.pdf-pages {
  position: absolute;
  width: 100%;
  height: 100%;
}

.webcam-video {
  object-fit: cover;
}

.pdf-pages {
  overflow-y: auto;

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
}

@media (width >= 600px) {
  #root {
    position: fixed;
    inset: 0 auto 0 calc(1.5 * var(--gap));
    width: var(--frame-width);
    height: var(--frame-height);
    margin: auto;
    border-radius: 20px;
    box-shadow: 0 0 0 7px light-dark(#1f2622, #454c48);
    contain: strict;
  }
}
