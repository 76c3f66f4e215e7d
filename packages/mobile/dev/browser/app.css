@font-face {
  font-family: Inter-Regular;
  src: url('@evenfare/shared/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('@evenfare/shared/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('@evenfare/shared/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('@evenfare/shared/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  position: relative;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--device-inset-top) !important;
  padding-bottom: var(--device-inset-bottom) !important;
}

/* Phones draw no permanent scroll bars, and no focus ring on text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Unlike a phone, a browser scrolls a clipped view to reveal its focused child. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}
