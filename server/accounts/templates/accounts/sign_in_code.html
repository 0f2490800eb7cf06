<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Rollbell sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f1f5f3; color: #12332a; font-family: 'IBM Plex Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #0a6650; color: #ffffff; font-size: 20px; font-weight: 700">Rollbell</td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 8px; font-size: 22px">Your sign-in code</h1>
          <p style="margin: 0 0 20px; font-size: 16px; line-height: 24px">Enter it in the app. It works once, for the next {{ lifetime_minutes }} minutes.</p>
          <p style="margin: 0; padding: 18px 0 18px 8px; border-radius: 12px; background: #e4f3ec; color: #0a6650; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; color: #566b63; font-size: 13px; line-height: 20px">Didn't ask for a code? You can ignore this email. Nobody can sign in without it.</td>
      </tr>
    </table>
  </body>
</html>
