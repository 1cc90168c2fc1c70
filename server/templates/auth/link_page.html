<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Open Watchdesk</title>
    <style nonce="{{ nonce }}">
      :root {
        --background: #f1f5f9;
        --surface: #ffffff;
        --border: #e2e8f0;
        --text: #0f172a;
        --secondary-text: #475569;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #020617;
          --surface: #0f172a;
          --border: #1e293b;
          --text: #f8fafc;
          --secondary-text: #94a3b8;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        padding: 1rem;
        background: var(--background);
        color: var(--text);
        font: 1rem/1.5 Inter, system-ui, sans-serif;
      }
      main {
        width: 100%;
        max-width: 25rem;
        border: 1px solid var(--border);
        border-radius: 0.75rem;
        background: var(--surface);
      }
      header,
      footer {
        padding: 1rem 1.5rem;
      }
      header {
        border-bottom: 1px solid var(--border);
        font-size: 1.125rem;
        font-weight: 700;
      }
      header small {
        display: block;
        color: var(--secondary-text);
        font-size: 0.875rem;
        font-weight: 400;
        overflow-wrap: anywhere;
      }
      section {
        padding: 1.75rem 1.5rem;
      }
      h1 {
        margin-bottom: 0.5rem;
        font-size: 1.5rem;
        line-height: 1.25;
      }
      p {
        color: var(--secondary-text);
      }
      a {
        display: block;
        margin-top: 1.5rem;
        padding: 0.875rem 1rem;
        border-radius: 0.5rem;
        outline-offset: 3px;
        background: #2563eb;
        color: #ffffff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a:hover,
      a:active {
        background: #1d4ed8;
      }
      footer {
        border-top: 1px solid var(--border);
        font-size: 0.875rem;
      }
    </style>
  </head>
  <body>
    <main>
      <header>Watchdesk <small>{{ server_url }}</small></header>
      <section id="complete-link" hidden>
        {% match purpose %}
        {% when LinkPurpose::SignIn %}
        <h1>Finish signing in</h1>
        <p>Open the app and you're in. No password needed.</p>
        {% when LinkPurpose::VerifyEmail %}
        <h1>Verify your email</h1>
        <p>Open the app on the phone where you're signed in, and your address is verified.</p>
        {% endmatch %}
        <a id="app-link" data-route="{{ purpose.route_name() }}" data-server="{{ server_url }}">
          Open Watchdesk
        </a>
      </section>
      <section id="incomplete-link" hidden>
        <h1>This link is incomplete</h1>
        <p>Open the whole link from your email, or ask for a new one in the app.</p>
      </section>
      <noscript>
        <section>
          <h1>Turn on JavaScript</h1>
          <p>This page needs it to open the app. Turn it on, then reload.</p>
        </section>
      </noscript>
      <footer>
        <p>On a computer? Open the same email on the phone that has Watchdesk installed.</p>
      </footer>
    </main>
    <script nonce="{{ nonce }}">
      function updateAppLink() {
        const token = new URLSearchParams(location.hash.slice(1)).get('token');
        const appLink = document.getElementById('app-link');
        const { route, server } = appLink.dataset;
        appLink.href = `watchdesk://${route}?${new URLSearchParams({ token, server })}`;
        document.getElementById('complete-link').hidden = !token;
        document.getElementById('incomplete-link').hidden = Boolean(token);
      }

      updateAppLink();
      // A second link opened in the same tab changes only the fragment, with no reload.
      addEventListener('hashchange', updateAppLink);
    </script>
  </body>
</html>
