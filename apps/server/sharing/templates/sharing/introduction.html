<section id="introduction" hidden>
  {% include "sharing/illustration.html" %}
  <div class="summary">
    <h1>A private album of the places you love</h1>
    <p class="secondary">Pinfold is an app for iPhone, iPad and Android.</p>
  </div>
  <ul class="card rows">
    <li class="row">
      <svg class="icon tile" aria-hidden="true"><use href="#pin-plus-icon" /></svg>
      <p>
        <strong>Save a place in seconds</strong>
        <span class="secondary caption">From the map, an address or a photo</span>
      </p>
    </li>
    <li class="row">
      <svg class="icon tile" aria-hidden="true"><use href="#grid-icon" /></svg>
      <p>
        <strong>Sort it your way</strong>
        <span class="secondary caption">Your own categories, icons and colours</span>
      </p>
    </li>
    <li class="row">
      <svg class="icon tile" aria-hidden="true"><use href="#mail-icon" /></svg>
      <p>
        <strong>Swap places with friends</strong>
        <span class="secondary caption">By e-mail, with directions</span>
      </p>
    </li>
    <li class="row">
      <svg class="icon tile" aria-hidden="true"><use href="#shield-icon" /></svg>
      <p>
        <strong>Keep it to yourself</strong>
        <span class="secondary caption">Works offline and without an account</span>
      </p>
    </li>
  </ul>
</section>
