<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F4F6;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#111827">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;background:#FFFFFF;border-radius:12px;overflow:hidden;word-break:break-word">
    <tr>
      <td style="padding:20px 28px;background:#DC2626;color:#FFFFFF;font-size:18px;font-weight:700">{{.SenderName}}</td>
    </tr>
    <tr>
      <td style="padding:28px;font-size:16px;line-height:24px">
        <h1 style="margin:0 0 16px;font-size:22px;line-height:28px">{{.Heading}}</h1>
        {{range .Paragraphs}}<p style="margin:0 0 16px">{{.}}</p>{{end}}
        {{with .Code}}
        <p style="margin:24px 0;padding:16px;background:#F3F4F6;border-radius:10px;font:700 32px/40px Menlo,Consolas,monospace;letter-spacing:8px;text-align:center">{{.}}</p>
        {{end}}
        {{with .Button}}
        <p style="margin:24px 0"><a href="{{.URL}}" style="display:inline-block;padding:14px 24px;background:#DC2626;border-radius:10px;color:#FFFFFF;font-weight:700;text-decoration:none">{{.Label}}</a></p>
        {{end}}
        {{with .Rows}}
        <table width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 16px">
          {{range .}}
          <tr>
            <td style="padding:10px 0;border-top:1px solid #E5E7EB"><strong>{{.Title}}</strong><div style="color:#4B5563;font-size:14px;line-height:20px">{{.Subtitle}}</div></td>
            <td align="right" valign="top" style="padding:10px 0 10px 12px;border-top:1px solid #E5E7EB;white-space:nowrap">{{.Value}}</td>
          </tr>
          {{end}}
        </table>
        {{end}}
        {{with .Footnote}}<p style="margin:0;color:#4B5563;font-size:14px;line-height:20px">{{.}}</p>{{end}}
      </td>
    </tr>
  </table>
</body>
</html>
