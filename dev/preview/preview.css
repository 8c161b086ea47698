@font-face {
  font-family: Outfit-Regular;
  src: url('../../src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../../src/assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../src/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: grid;
  height: 100%;
  overflow: hidden;
  background: #c9d6e6;
}

/* The transform makes the body the containing block of modals, which are position: fixed. */
body {
  margin: 0;
  overflow: clip;
  min-width: 0;
  min-height: 0;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* Stands in for the native splash screen. */
#splash {
  position: fixed;
  inset: 0;
  color-scheme: light dark;
  background: url('../../src/assets/logo.svg') center / 96px no-repeat light-dark(#f3f7fc, #0b1220);
}

* {
  scrollbar-width: none;
}

@media (min-width: 500px) {
  body {
    width: 390px;
    height: min(844px, 100vh);
    margin: auto;
    border-radius: 32px;
  }
}

.system-notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #1f2937;
  color: #fff;
  font: 14px system-ui;
  text-align: left;
  cursor: pointer;
}
