.definitions {
  position: absolute;
  width: 0;
  height: 0;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.row .icon {
  color: var(--primary);
}

.tile {
  width: 40px;
  height: 40px;
  padding: 10px;
  border-radius: 28%;
}

.tile.warning {
  width: 88px;
  height: 88px;
  margin-bottom: 12px;
  padding: 22px;
  background: var(--warning-container);
  color: var(--warning);
}

.illustration {
  border-radius: 24px;
  background: var(--primary-container);
  fill: var(--primary);
}

.contours {
  fill-opacity: 0.025;
  stroke: var(--primary);
  stroke-opacity: 0.18;
  stroke-width: 1.5;
}

.pin-shadow {
  opacity: 0.3;
}

.pin {
  stroke: var(--on-primary);
  stroke-width: 1.6;
}

.pin-dot {
  fill: var(--on-primary);
}
