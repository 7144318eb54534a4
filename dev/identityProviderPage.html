<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Stand-in identity provider</title>
    <style>
      form {
        display: grid;
        gap: 16px;
        max-width: 360px;
        margin: 48px auto;
        padding: 0 16px;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font-size: 22px;
      }
      input:not([type='checkbox']),
      button {
        box-sizing: border-box;
        width: 100%;
        padding: 12px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Stand-in identity provider</h1>
      <p>For development only. It asserts any identity, with no password.</p>
      <label>Email <input name="email" type="email" required autofocus /></label>
      <label>Name <input name="name" placeholder="Optional" /></label>
      <label>Subject <input name="subject" placeholder="Defaults to the email" /></label>
      <label
        ><input name="isEmailUnverified" type="checkbox" /> Report the address as unverified</label
      >
      <button>Continue</button>
      <button name="isCancelled" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
