.map.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}
.map canvas {
  outline: none;
}
.map-marker {
  display: flex;
  flex-direction: column;
  padding: 0;
  border: 0;
  background: none;
}
button.map-marker {
  cursor: pointer;
}
.map-credit {
  position: absolute;
  left: 0;
  margin: 4px 10px;
  color: #5c6863;
  font:
    9px/12px Inter-Regular,
    sans-serif;
  pointer-events: none;
}
.map-credit.dark {
  color: #b0bcb6;
}
