<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Your fleet account</title>
  <style>
    :root { color-scheme: light dark; --page: #F3F4F6; --card: #FFFFFF; --text: #111827; --muted: #4B5563; --outline: #858E9C; --error: #B91C1C; }
    @media (prefers-color-scheme: dark) {
      :root { --page: #0F172A; --card: #1F2937; --text: #F9FAFB; --muted: #B6BDC9; --error: #FCA5A5; }
    }
    * { box-sizing: border-box; }
    body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    header { padding: 56px 24px 96px; background: linear-gradient(160deg, #DC2626, #7F1D1D); color: #FFFFFF; font-size: 24px; font-weight: 700; text-align: center; }
    main { width: calc(100% - 32px); max-width: 420px; margin: -56px auto 32px; padding: 24px; border-radius: 12px; background: var(--card); box-shadow: 0 8px 24px rgb(0 0 0 / 12%); }
    h1 { margin: 0 0 8px; font-size: 22px; }
    p { margin: 0; color: var(--muted); }
    label { display: block; margin: 16px 0 4px; font-size: 14px; font-weight: 600; }
    input, button { width: 100%; min-height: 52px; padding: 0 16px; border-radius: 10px; font: inherit; }
    input { border: 1px solid var(--outline); background: none; color: inherit; }
    input[readonly] { border-color: transparent; background: var(--page); }
    button { margin-top: 24px; border: 0; background: #DC2626; color: #FFFFFF; font-weight: 700; cursor: pointer; }
    .hint { margin-top: 4px; font-size: 14px; }
    .error { color: var(--error); }
  </style>
</head>
<body>
  <header>{{or .DealerName "Your fleet account"}}</header>
  <main>
    {{if eq .State "open"}}
    <h1>Set your password</h1>
    <p>You will use it to sign in to your fleet app.</p>
    <form method="post">
      <label for="email">E-mail</label>
      <input id="email" type="email" value="{{.Email}}" autocomplete="username" readonly>
      <label for="password">Password</label>
      <input id="password" name="password" type="password" minlength="8" autocomplete="new-password" aria-describedby="hint" required autofocus>
      {{if .IsPasswordTooLong}}
      <p id="hint" class="hint error" role="alert">That password is too long. Choose a shorter one.</p>
      {{else if .IsPasswordRefused}}
      <p id="hint" class="hint error" role="alert">That password can't be used. Use at least 8 characters.</p>
      {{else}}
      <p id="hint" class="hint">At least 8 characters</p>
      {{end}}
      <button>Set password</button>
    </form>
    {{else if eq .State "accepted"}}
    <h1>Your password is set</h1>
    <p>You can now sign in to your fleet app as {{.Email}}.</p>
    {{else if eq .State "used"}}
    <h1>This link has already been used</h1>
    <p>Sign in to your fleet app with the password that you chose. If you have forgotten it, ask {{.DealerName}} for a new invitation.</p>
    {{else if eq .State "expired"}}
    <h1>This link has expired</h1>
    <p>Use the link in your newest invitation, or ask {{.DealerName}} to send another.</p>
    {{else if eq .State "unknown"}}
    <h1>This link is not valid</h1>
    <p>Check that you opened the whole link from your e-mail, or ask your dealer for a new invitation.</p>
    {{else}}
    <h1>Something went wrong</h1>
    <p>Wait a minute, then open the link in your e-mail again.</p>
    {{end}}
  </main>
</body>
</html>
