/* A phone's safe area, on the element from which react-native-safe-area-context reads it. */
div[style*="safe-area-inset-top"] {
  padding: 47px 0 24px !important;
}

@media (max-height: 700px) {
  div[style*="safe-area-inset-top"] {
    padding: 20px 0 0 !important;
  }
}

* {
  scrollbar-width: none;
}

/* Unlike a phone, a browser scrolls a sheet's hidden overflow to reveal a control. */
div[style*="overflow: hidden"] {
  overflow: clip !important;
}

body {
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif;
}

input,
textarea,
.leaflet-container {
  outline: none;
}

.time-picker {
  position: relative;
  padding: 0 18px;
  border-radius: 12px;
  font-weight: 700;
  line-height: 48px;
}

.time-picker input {
  position: absolute;
  inset: 0;
  opacity: 0;
}
