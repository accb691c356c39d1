<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>Trackwright development</title>
  <style>
    body { margin: 0; background: #F3F4F6; color: #111827; font: 15px/1.5 system-ui, sans-serif; }
    header { display: flex; gap: 24px; padding: 16px 24px; background: #1F2937; color: #FFFFFF; }
    header a { color: inherit; }
    main { padding: 0 24px 24px; }
    td { padding-right: 24px; }
    .trackers { display: grid; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)); gap: 12px; align-items: start; }
    .card { margin: 0 0 8px; padding: 12px 16px; border: 1px solid #E5E7EB; border-radius: 12px; background: #FFFFFF; }
    summary { cursor: pointer; }
    img { display: block; padding: 24px; }
    select { display: block; margin-top: 8px; }
    iframe { width: 100%; height: 480px; border: 0; }
  </style>
</head>
<body>
  <header><strong>Trackwright development</strong><a href="#trackers">Trackers</a><a href="#inbox">Inbox</a></header>
  <main>
    <h2>Test logins</h2>
    <table class="card">
      {{range $dealer := .Dealers}}{{range .Installers}}
      <tr><td>{{$dealer.Name}}</td><td>{{.Role}}</td><td><code>{{.Email}}</code></td><td><code>{{.Password}}</code></td></tr>
      {{end}}{{end}}
    </table>

    <h2 id="trackers">Trackers</h2>
    <p>Open a serial to show its label for the phone's camera.</p>
    <div class="trackers">
      {{range $tracker := .Trackers}}
      <form class="card" method="post" action="/trackers/{{.Serial}}" onchange="this.submit()">
        <details><summary><code>{{.Serial}}</code></summary><img src="/labels/{{.Serial}}" alt="Label of {{.Serial}}" loading="lazy"></details>
        <label><input type="checkbox" name="isKeyOn" value="true" {{if .IsKeyOn}}checked{{end}}> Ignition</label>
        <label><input type="checkbox" name="isPaused" value="true" {{if .IsPaused}}checked{{end}}> Pause</label>
        <select name="fault" aria-label="Fault">
          <option value="">No fault</option>
          {{range $.Faults}}<option {{if eq . $tracker.Fault}}selected{{end}}>{{.}}</option>{{end}}
        </select>
      </form>
      {{end}}
    </div>

    <h2 id="inbox">Inbox</h2>
    <p>Reload the page to see new mail.</p>
    {{range $index, $message := .Messages}}
    <details class="card">
      <summary>{{.ReceivedAt.Format "15:04:05"}} · {{.To}} · <strong>{{.Subject}}</strong></summary>
      {{if .Attachment}}<p><a href="/messages/{{$index}}/attachment">Open the attachment</a></p>{{end}}
      <iframe title="{{.Subject}}" srcdoc="<base target=_blank>{{.HTML}}"></iframe>
    </details>
    {{end}}
  </main>
</body>
</html>
