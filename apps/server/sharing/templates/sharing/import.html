<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="description" content="Pinfold is a private album of the places you love." />
    <title>Pinfold</title>
    <link rel="icon" href="{% url 'import-asset' 'logo.svg' %}" />
    <link rel="stylesheet" href="{% url 'import-asset' 'theme.css' %}" />
    <link rel="stylesheet" href="{% url 'import-asset' 'page.css' %}" />
    <link rel="stylesheet" href="{% url 'import-asset' 'graphics.css' %}" />
    <link rel="modulepreload" href="{% url 'import-asset' 'payload.js' %}" />
    <script type="module" src="{% url 'import-asset' 'page.js' %}"></script>
    {{ payload_limits|json_script:"payload-limits" }}
  </head>
  <body>
    {% include "sharing/icons.html" %}
    <header>
      <img src="{% url 'import-asset' 'logo.svg' %}" alt="" width="32" height="32" />
      Pinfold
    </header>
    <main>
      <noscript><p class="card">Turn on JavaScript to see the place in this link.</p></noscript>
      {% include "sharing/location.html" %}

      <section id="unreadable" class="message" hidden>
        <svg class="icon tile warning" aria-hidden="true"><use href="#link-broken-icon" /></svg>
        <h1>This link can't be read</h1>
        <p id="unreadable-reason" class="secondary"></p>
      </section>

      {% include "sharing/introduction.html" %}

      {% if app_store_url or play_store_url %}
        <section class="card">
          <div>
            <h2>Get Pinfold</h2>
            <p class="secondary caption">Your own map of places, on every device.</p>
          </div>
          <div class="buttons">
            {% if app_store_url %}<a class="button tonal" href="{{ app_store_url }}">App Store</a>{% endif %}
            {% if play_store_url %}<a class="button tonal" href="{{ play_store_url }}">Google Play</a>{% endif %}
          </div>
        </section>
      {% endif %}
    </main>
    <footer class="secondary">
      No cookies, no tracking. A shared place is read from its link, in your browser.
    </footer>
  </body>
</html>
