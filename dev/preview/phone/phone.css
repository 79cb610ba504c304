:root {
  --inset-top: 28px;
  --inset-bottom: 20px;
  --surface: #f4f3f8;
  --text: #1b1b21;
  --secondary-text: #4a4a55;
  --accent: #344a94;
  --accent-container: #dce1ff;
  --shade: #d9dae6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #2b2b33;
    --text: #e6e4ed;
    --secondary-text: #c3c2cf;
    --accent: #c0cbff;
    --accent-container: #37416b;
    --shade: #101015;
  }
}

/* The body has no height: when a stack fills the body, React Navigation scrolls the page in place of a ScrollView. */
body {
  margin: 0;
  overflow: hidden;
}

/* No stacking context here, so that the system UI can cover a React Native modal in the body. */
#root {
  position: absolute;
  inset: 0;
  overflow: clip;
  background: #000;
}

* {
  scrollbar-width: none;
}

/* Android draws no focus ring around a text field. */
input {
  outline: none;
}

/* react-native-safe-area-context measures the insets as the padding of an element that uses env(). */
div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.activity {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  isolation: isolate;
}

/* A modal has z-index 9999. */
.above-app {
  z-index: 10000;
}

.system,
.home {
  font: 14px/1.35 Figtree-Regular;
}

:where(.system, .home) button,
:where(button.system) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  z-index: 10005;
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  height: var(--inset-top);
  padding: 4px 22px 0;
  color: #fff;
  font: 13px Figtree-SemiBold;
}

.spacer {
  flex: 1;
}

.battery-icon {
  width: 20px;
  height: 11px;
  border-radius: 3.5px;
  background: linear-gradient(90deg, currentColor 80%, #8888 80%);
}

.home-handle {
  position: absolute;
  bottom: 0;
  left: calc(50% - 70px);
  z-index: 10005;
  width: 140px;
  height: var(--inset-bottom);
}

.home-handle::after {
  content: '';
  position: absolute;
  inset: 8px 16px;
  border-radius: 2px;
  background: #8d8785;
}

.screen-off {
  position: absolute;
  inset: 0;
  z-index: 10006;
  width: 100%;
  background: #000;
  color: #999;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: #c4432a;
  color: #fff;
}

button.pill {
  min-height: 48px;
  padding: 0 16px;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
  font-family: Figtree-SemiBold;
}
