{# Contour lines, not a map: map tiles would tell another host where the location is. #}
<svg class="illustration" viewBox="0 0 480 220" aria-hidden="true">
  <g class="contours" transform="translate(240 150)">
    <use href="#contour" transform="scale(0.5)" />
    <use href="#contour" transform="rotate(-3) scale(1)" />
    <use href="#contour" transform="rotate(-6) scale(1.6 1.7)" />
    <use href="#contour" transform="rotate(-9) scale(2.25 2.5)" />
    <use href="#contour" transform="rotate(-12) scale(2.95 3.4)" />
    <use href="#contour" transform="rotate(-15) scale(3.7 4.4)" />
    <use href="#contour" transform="rotate(-18) scale(4.5 5.5)" />
  </g>
  <ellipse class="pin-shadow" cx="240" cy="150" rx="13" ry="5" />
  <g transform="translate(202 62) scale(1.9)">
    <path class="pin" d="M20 2a17.5 17.5 0 0 1 8.4 32.85l-6.75 10.1a2 2 0 0 1-3.3 0l-6.75-10.1A17.5 17.5 0 0 1 20 2z" />
    <circle class="pin-dot" cx="20" cy="19.5" r="6" />
  </g>
</svg>
