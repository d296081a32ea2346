<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="{{ text.description }}" />
    <meta property="og:title" content="Entretempo" />
    <meta property="og:description" content="{{ text.description }}" />
    <title>Entretempo</title>
    <link rel="icon" href="data:," />
    <style nonce="{{ nonce }}">{% include "invite.css" %}</style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 100 100" aria-hidden="true">
        <path d="M38 10C14 18 4 34 4 50s10 32 34 40C27 77 23 64 23 50s4-27 15-40ZM62 10c24 8 34 24 34 40S86 82 62 90c11-13 15-26 15-40s-4-27-15-40Z" />
        <circle cx="50" cy="50" r="16" fill="#F0B93B" />
      </svg>
      Entretempo
    </header>

    <main>
      {% include "illustration.svg" %}
      {% if code %}
      <h1>{{ text.heading }}</h1>
      <p>{{ text.introduction }}</p>
      <a class="button filled" href="entretempo://invite/{{ code }}">{{ text.open_app }}</a>

      <section>
        <h2>{{ text.install_heading }}</h2>
        {% if android_app_url or ios_app_url %}
        <p>{{ text.install_with_links }}</p>
        <div class="stores">
          {% if android_app_url %}<a class="button" href="{{ android_app_url }}">{{ text.android }}</a>{% endif %}
          {% if ios_app_url %}<a class="button" href="{{ ios_app_url }}">{{ text.ios }}</a>{% endif %}
        </div>
        {% else %}
        <p>{{ text.install_without_links }}</p>
        {% endif %}
      </section>

      <section>
        <h2>{{ text.code_heading }}</h2>
        <p>{{ text.code_hint }}</p>
        <code translate="no">{{ code }}</code>
        <button class="button" type="button" aria-live="polite">{{ text.copy_code }}</button>
      </section>
      <script nonce="{{ nonce }}">
        const code = document.querySelector("code");
        const button = document.querySelector("button");
        button.addEventListener("click", async () => {
          // The selection lets the user copy by hand where the browser denies clipboard access.
          getSelection().selectAllChildren(code);
          await navigator.clipboard.writeText(code.textContent);
          button.textContent = {{ text.copied | tojson }};
        });
      </script>
      {% else %}
      <h1>{{ text.incomplete_heading }}</h1>
      <p>{{ text.incomplete_introduction }}</p>
      {% endif %}
    </main>

    {% if code %}<footer>{{ text.footer }}</footer>{% endif %}
  </body>
</html>
