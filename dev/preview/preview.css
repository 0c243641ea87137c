html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
/* A multiline input on a phone grows with its text. */
#root textarea {
  field-sizing: content;
}

#root :is(input, textarea) {
  outline: none;
}

/* FlashList measures 0 below `display: none`, which the stack sets on a covered screen. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 24px 0 20px !important;
}

#device-panel {
  font:
    14px system-ui,
    sans-serif;
  color-scheme: light dark;
}
#device-panel > button {
  position: fixed;
  top: 2px;
  left: 50%;
  translate: -50%;
  font-size: 11px;
}
#device-panel dialog {
  width: min(560px, 85vw);
  border: 1px solid gray;
  border-radius: 12px;
}
#device-panel ul {
  max-height: 50vh;
  padding: 0;
  overflow: auto;
}
#device-panel li,
#device-panel footer {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 4px 0;
}
#device-panel li > :first-child {
  flex: 1;
  overflow-wrap: anywhere;
}

/* The closest match to a phone's system font that the computer has. */
body * {
  font-family:
    -apple-system, BlinkMacSystemFont, Inter, Roboto, sans-serif !important;
}

/* react-native-web ignores a switch's thumbColor while the switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
