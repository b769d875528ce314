.chat {
  display: flex;
  max-width: 768px;
  height: 100%;
  flex-direction: column;
  margin: 0 auto;
}

.chat header {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 6px 8px;
}

.model-name {
  flex: 1;
  overflow: hidden;
  padding-left: 4px;
  font-size: 15px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.greeting {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  text-align: center;
}

.composer {
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
}

.composer textarea {
  display: block;
  width: 100%;
  min-height: 64px;
  max-height: 160px;
  padding: 18px 20px 8px;
  outline: none;
  resize: none;
  field-sizing: content;
}

.composer textarea::placeholder {
  color: var(--muted);
}

.composer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 9px 9px;
}

.send-button {
  display: grid;
  width: 44px;
  height: 44px;
  place-items: center;
  border: 4px solid var(--surface);
  border-radius: 50%;
  background: var(--text);
  color: var(--background);
}

.send-button:disabled {
  opacity: 0.2;
}

.send-button .icon {
  width: 20px;
  height: 20px;
  stroke-width: 2.2;
}

.icon-stop {
  fill: currentColor;
}

[data-testid='composer-tray'] {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px 12px 0;
}

.file-chip {
  display: flex;
  align-items: center;
  padding-left: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 14px;
}

.file-chip button {
  display: grid;
  width: 36px;
  height: 40px;
  place-items: center;
}

.file-chip .icon {
  width: 16px;
  height: 16px;
}

.overlay {
  position: fixed;
  z-index: 1;
  inset: 0;
  display: grid;
  background: rgb(0 0 0 / 30%);
}

.overlay > * {
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(0 0 0 / 18%);
}

[role='menu'] {
  display: grid;
  place-self: start end;
  margin: 50px 8px;
  padding: 6px 0;
  border-radius: 16px;
}

[role='menuitem'] {
  min-height: 44px;
  padding: 0 40px 0 18px;
  text-align: left;
}

[role='dialog'] {
  display: grid;
  max-width: 400px;
  place-self: center;
  margin: 24px;
  padding: 24px;
  border-radius: 20px;
}

.sidebar {
  width: min(300px, 80%);
  overflow-y: auto;
  padding: 16px 20px;
}

.sidebar a {
  display: block;
  overflow: hidden;
  padding: 10px 0;
  color: inherit;
  text-decoration: none;
  text-overflow: ellipsis;
  white-space: nowrap;
}
