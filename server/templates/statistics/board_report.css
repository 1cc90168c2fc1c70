.key-figures > div {
  padding: 6pt 8pt;
  border: 0.5pt solid #ccc;
  border-radius: 4pt;
}

.key-figures dd {
  font-size: 18pt;
  font-weight: 700;
  line-height: 1.2;
}

.comparison,
.note {
  margin-top: 6pt;
}

.note {
  color: #555;
  font-size: 8pt;
  break-before: avoid;
}

.unbroken {
  break-inside: avoid;
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 24pt;
}

th,
td {
  padding-block: 2pt;
}

th:last-child,
td:last-child {
  padding-right: 0;
}

th:first-child,
td:first-child {
  text-align: left;
}

svg {
  overflow: visible;
}

svg text {
  fill: #555;
  font-size: 10px;
}

svg line {
  stroke: #ccc;
  stroke-width: 0.5;
}

.current {
  fill: #2563eb;
}

.previous {
  fill: #b6c2d2;
}

.type-chart td {
  border: 0;
  white-space: nowrap;
}

.type-chart .bar {
  width: 70%;
}

.heatmap rect {
  fill: #6d9ff8;
  stroke: #ddd;
  stroke-width: 0.5;
}

.heatmap .count {
  fill: #111;
  font-size: 9px;
}
