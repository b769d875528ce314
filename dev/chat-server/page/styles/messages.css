.messages {
  position: relative;
  flex: 1;
  overflow-y: auto;
  padding: 8px 18px 0;
}

.message-render {
  margin-bottom: 20px;
  overflow-wrap: anywhere;
}

.user-turn {
  width: fit-content;
  max-width: 85%;
  margin-left: auto;
  padding: 9px 16px;
  border-radius: 20px;
  background: var(--fill);
  white-space: pre-wrap;
}

.agent-turn {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.agent-turn details,
[data-testid='tool-call'] {
  color: var(--muted);
  font-size: 14px;
}

[data-testid='tool-approval'] {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}

.result-thinking {
  width: 12px;
  height: 12px;
  margin: 6px 0;
  border-radius: 50%;
  background: var(--text);
  animation: pulse 0.7s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.3;
  }
}

.markdown > * {
  margin: 0 0 14px;
}

.markdown > :last-child {
  margin-bottom: 0;
}

.markdown :is(ul, ol) {
  padding-left: 24px;
}

.markdown li + li {
  margin-top: 4px;
}

.markdown strong {
  font-weight: 600;
}

.markdown pre {
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.markdown pre code {
  display: block;
  overflow-x: auto;
  padding: 0 14px 14px;
  font:
    12px/1.6 ui-monospace,
    monospace;
}

.code-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 2px 0 14px;
  color: var(--muted);
  font:
    13px Geist,
    system-ui,
    sans-serif;
}

.code-header .icon {
  width: 18px;
  height: 18px;
}
