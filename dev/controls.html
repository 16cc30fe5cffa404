<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Forschett dev controls</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 640px;
        margin: 24px auto;
        padding: 0 16px;
        background: #eff6e0;
        color: #1c2a1e;
        font: 16px/1.4 system-ui;
      }
      fieldset,
      article {
        margin: 12px 0;
        padding: 16px;
        background: #f7faef;
        border: 1px solid #dce3d1;
        border-radius: 14px;
      }
      article {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      button,
      input,
      select {
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Forschett dev controls</h1>
    <fieldset>
      <legend>Clock</legend>
      <label>Your local time <input id="clock" type="datetime-local" /></label>
      <button onclick="putControl('/clock', { now: new Date(getElement('clock').value) })">Hold</button>
      <button onclick="putControl('/clock', { now: null })">Real time</button>
    </fieldset>
    <fieldset
      onchange="putControl('/payments', { outcome: getElement('outcome').value, notify: getElement('notify').checked })"
    >
      <legend>Payments</legend>
      <label
        >Opening a checkout
        <select id="outcome">
          <option>ask</option>
          <option>succeed</option>
          <option>fail</option>
          <option>pending</option>
        </select></label
      >
      <label><input id="notify" type="checkbox" checked /> Tell the server</label>
    </fieldset>
    <fieldset>
      <legend>Network</legend>
      <label
        ><input type="checkbox" checked onchange="putControl('/network', { online: this.checked })" /> The API is
        reachable</label
      >
    </fieldset>
    <p id="result" role="status"></p>
    <h2>Mailbox</h2>
    <div id="mailbox"></div>
    <script>
      const getElement = (id) => document.getElementById(id);
      let shownMailCount = 0;

      async function putControl(path, body) {
        const response = await fetch(path, {
          method: 'PUT',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });
        getElement('result').textContent = await response.text();
      }

      async function showNewMail() {
        const mails = await (await fetch('/mail')).json();
        for (const mail of mails.slice(shownMailCount)) {
          const article = document.createElement('article');
          article.textContent = `To: ${mail.to}\n${mail.subject}\n\n${mail.text}`;
          getElement('mailbox').prepend(article);
        }
        shownMailCount = mails.length;
        setTimeout(showNewMail, 2000);
      }

      showNewMail();
    </script>
  </body>
</html>
