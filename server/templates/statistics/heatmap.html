<h2>Calls by weekday and hour</h2>
<svg class="heatmap" viewBox="0 0 672 156" text-anchor="middle">
  {% for hour in 0..24 %}
  <text x="{{ 42 + hour * 25 }}" y="10">{{ "{:02}"|format(hour) }}</text>
  {% endfor %}
  <text x="670" y="10" text-anchor="end">Total</text>
  {% for row in charts::build_heatmap(statistics) %}
  <g transform="translate(0 {{ 16 + loop.index0 * 20 }})">
    <text y="13" text-anchor="start">{{ row.label }}</text>
    {% for cell in row.cells %}
    <rect x="{{ 30 + loop.index0 * 25 }}" width="24" height="19" fill-opacity="{{ "{:.2}"|format(cell.opacity) }}"/>
    {% if cell.count > 0 %}<text class="count" x="{{ 42 + loop.index0 * 25 }}" y="13">{{ cell.count }}</text>{% endif %}
    {% endfor %}
    <text class="count" x="670" y="13" text-anchor="end">{{ row.total }}</text>
  </g>
  {% endfor %}
</svg>
