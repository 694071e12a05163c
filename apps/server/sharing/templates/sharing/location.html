<section id="location" hidden>
  {% include "sharing/illustration.html" %}
  <div class="summary">
    <p class="labels">
      <span class="overline secondary">Shared with you</span>
      <bdi id="category" class="badge" hidden></bdi>
    </p>
    <h1 id="name" dir="auto"></h1>
    <p id="address" class="secondary" dir="auto" hidden></p>
  </div>
  <div class="buttons">
    <a id="route-link" class="button">
      <svg class="icon" aria-hidden="true"><use href="#navigation-icon" /></svg>
      Get directions
    </a>
    <a id="app-link" class="button tonal">
      <svg class="icon" aria-hidden="true"><use href="#pin-plus-icon" /></svg>
      Open in Pinfold
    </a>
  </div>
  <p id="info-text" dir="auto" hidden></p>
  <div class="card rows">
    <a id="homepage" class="row" hidden>
      <svg class="icon" role="img" aria-label="Website"><use href="#globe-icon" /></svg>
      <span></span>
    </a>
    <a id="phone" class="row" hidden>
      <svg class="icon" role="img" aria-label="Phone"><use href="#phone-icon" /></svg>
      <span></span>
    </a>
    <a id="email" class="row" hidden>
      <svg class="icon" role="img" aria-label="E-mail"><use href="#mail-icon" /></svg>
      <span></span>
    </a>
    <p class="row">
      <svg class="icon" role="img" aria-label="Coordinates"><use href="#crosshair-icon" /></svg>
      <span id="coordinates"></span>
    </p>
  </div>
</section>
