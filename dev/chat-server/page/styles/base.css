@font-face {
  font-family: Geist;
  src: url('../../../../assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist;
  font-weight: 600;
  src: url('../../../../assets/fonts/Geist-SemiBold.ttf');
}

:root {
  --background: #f7f7f8;
  --surface: #ffffff;
  --fill: #e9e9ec;
  --border: #dedee2;
  --text: #1c1c1f;
  --muted: #66666e;
  --accent: #0b7a62;
  --danger: #b42318;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #171717;
    --surface: #2f2f2f;
    --fill: #2f2f2f;
    --border: #3d3d3d;
    --text: #ececec;
    --muted: #a8a8ad;
    --accent: #5fd4b6;
    --danger: #ff9c92;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.55 Geist,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}

h1 {
  margin: 0;
  font-size: 24px;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

h2 {
  margin: 0;
  font-size: 18px;
  font-weight: 600;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.6;
}

a,
.link {
  color: var(--accent);
}

.icon {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.7;
}

.icon-button {
  display: grid;
  flex: none;
  width: 40px;
  height: 40px;
  place-items: center;
  border-radius: 12px;
  color: var(--muted);
}

.button {
  display: flex;
  min-height: 48px;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border: 1px solid var(--border);
  border-radius: 14px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.button.primary {
  border: 0;
  background: var(--text);
  color: var(--background);
}

.button:disabled {
  opacity: 0.4;
}

.logo {
  display: grid;
  width: 52px;
  height: 52px;
  flex: none;
  place-items: center;
  border-radius: 16px;
  background: #0b7a62;
  color: #ffffff;
}

.logo .icon {
  width: 28px;
  height: 28px;
  fill: currentColor;
}

div[role='alert'] {
  padding: 10px 14px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--danger) 10%, transparent);
  color: var(--danger);
  font-size: 14px;
}

.toast-root {
  position: fixed;
  inset: 56px 16px auto;
  width: fit-content;
  margin: 0 auto;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
  font-size: 14px;
}
