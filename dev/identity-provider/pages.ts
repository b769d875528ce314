const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  * { box-sizing: border-box; }
  body { max-width: 400px; margin: 0 auto; padding: 64px 24px; }
  h1 { margin: 8px 0 24px; font-size: 26px; line-height: 1.2; }
  .brand { color: light-dark(#5b3fd0, #b4a3ff); font-weight: 700; }
  label { font-size: 14px; font-weight: 600; }
  input, button { width: 100%; height: 48px; border-radius: 8px; font: inherit; }
  input { margin: 6px 0 16px; padding: 0 12px; border: 1px solid #8a8a93; background: none; }
  button { border: 0; background: #5b3fd0; color: #fff; font-weight: 600; }
  [role='alert'] { color: light-dark(#b42318, #ff9c92); }
`

export function renderEmailPage(): string {
  return renderPage(
    'Sign in to continue',
    `<form method="post">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" autocomplete="username" required />
      <button>Next</button>
    </form>`,
  )
}

export function renderPasswordPage({ wasRejected }: { wasRejected: boolean }): string {
  return renderPage(
    'Enter your password',
    `${wasRejected ? '<p role="alert">The email or password is incorrect.</p>' : ''}
    <form method="post">
      <label for="password">Password</label>
      <input id="password" name="password" type="password" required />
      <button>Sign in</button>
    </form>`,
  )
}

export function renderHelpPage(): string {
  return renderPage('Account help', '<p>Sign in with one of the test logins.</p>')
}

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    <link rel="icon" href="data:," />
    <style>${STYLES}</style>
  </head>
  <body><div class="brand">Home ID</div><h1>${title}</h1>${body}</body>
</html>`
}
