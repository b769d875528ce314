.auth {
  display: flex;
  max-width: 420px;
  min-height: 100%;
  flex-direction: column;
  justify-content: center;
  gap: 16px;
  margin: 0 auto;
  padding: 32px 24px;
  text-align: center;
}

.auth .logo {
  align-self: center;
}

.auth form {
  display: grid;
  gap: 16px;
  margin-top: 8px;
  text-align: left;
}

.auth nav {
  display: flex;
  justify-content: center;
  gap: 24px;
  font-size: 14px;
}

.auth nav > * {
  padding: 11px 0;
  text-decoration: none;
}

.field {
  font-size: 14px;
}

.field input {
  display: block;
  width: 100%;
  height: 48px;
  margin-top: 6px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  font-size: 16px;
  outline-color: var(--accent);
}

.field input[data-input-otp] {
  font-size: 22px;
  letter-spacing: 0.4em;
  text-align: center;
}

.field [role='alert'] {
  color: var(--danger);
}

.form-error:empty {
  display: none;
}

#cf-turnstile {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--fill);
  color: var(--muted);
  font-size: 14px;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--muted);
  font-size: 13px;
}

.divider::before,
.divider::after {
  flex: 1;
  border-top: 1px solid var(--border);
  content: '';
}
