:root {
  --background: light-dark(#edf1f2, #0e1315);
  --surface: light-dark(#ffffff, #182023);
  --raised: light-dark(#e0e8e9, #243034);
  --text: light-dark(#26323a, #eaf0f1);
  --muted: light-dark(#4a5a62, #a9b9bd);
  --outline: light-dark(#6f8086, #6e8086);
  --primary: light-dark(#2b6a66, #8fbcbb);
  --on-primary: light-dark(#ffffff, #0f302f);
  --container: light-dark(#cde8e5, #23423f);
  --on-container: light-dark(#1b4a47, #c4eae7);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: Roboto, system-ui, sans-serif;
}

#root {
  display: flex;
}

.notice {
  max-width: 22rem;
  margin: auto;
  padding: 24px;
  text-align: center;
  line-height: 1.5;
}

.notice h1 {
  font-size: 20px;
}

/* Gesture-handler claims every touch on the web, which would stop the checklist from scrolling. */
[data-testid='checklist'],
[data-testid='checklist'] * {
  touch-action: pan-y !important;
}

[data-testid='checklist'] [data-testid^='drag-handle'],
[data-testid='checklist'] [data-testid^='drag-handle'] * {
  touch-action: none !important;
}

/* Gesture-handler asks the phone for the direction, and a browser always answers left to right. */
html[dir='rtl'] div:has(> [data-testid='swipe-bin']) {
  flex-direction: row-reverse !important;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

body[data-background]::after {
  content: 'Privacy Notes is in the background';
  position: fixed;
  inset: 0;
  z-index: 99999;
  display: grid;
  place-content: center;
  background: color-mix(in srgb, var(--background) 88%, transparent);
  font-weight: 500;
  pointer-events: none;
}
