<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Muster dev inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <h1>Muster dev inbox</h1>
      <label><input id="force-failure" type="checkbox" role="switch" /> Force failure</label>
      <a id="app-link" target="_blank">Open the app</a>
    </header>
    <main>
      <section>
        <h2>Mail, SMS, calls and pushes</h2>
        <ul id="deliveries" aria-live="polite"></ul>
      </section>
      <section>
        <h2>Demo mailbox</h2>
        <ul id="mailbox"></ul>
        <h2>Demo people</h2>
        <ul id="people"></ul>
      </section>
    </main>
    <template id="delivery">
      <li>
        <p class="muted">
          <b data-field="type"></b> to <span data-field="to"></span> at
          <span data-field="time"></span> <span class="pill" data-field="status"></span>
        </p>
        <p><strong data-field="title"></strong></p>
        <p data-field="text"></p>
      </li>
    </template>
    <template id="login">
      <li>
        <p>
          <code data-field="imapHost"></code> <code data-field="address"></code>
          <code data-field="password"></code>
        </p>
        <p><button id="drop-mail">Drop a flagged mail</button></p>
        <p id="dropped" class="muted" role="status"></p>
      </li>
    </template>
    <template id="person">
      <li>
        <p>
          <strong data-field="name"></strong> <span class="muted" data-field="title"></span>
          <span class="pill" data-field="role"></span>
        </p>
        <p><code data-field="email"></code> <code data-field="phone"></code></p>
      </li>
    </template>
  </body>
</html>
