* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  padding: 24px;
  color-scheme: light dark;
  background: light-dark(#e5e5e5, #1f1f1f);
  color: light-dark(#262626, #f5f5f5);
  font:
    14px/20px system-ui,
    sans-serif;
}
iframe {
  box-sizing: content-box;
  width: 390px;
  height: clamp(568px, 100vh - 64px, 844px);
  border: 8px solid #000;
  border-radius: 28px;
}
aside {
  width: 360px;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 20px 0 6px;
  font-size: 14px;
}
form,
aside > label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 6px;
}
pre,
input,
select,
button {
  min-height: 32px;
  margin: 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#fff, #333);
  font: inherit;
}
pre {
  max-height: 132px;
  overflow: auto;
  font:
    12px/20px ui-monospace,
    monospace;
  white-space: pre-wrap;
}
input {
  flex: 1;
}
select {
  width: 140px;
}
