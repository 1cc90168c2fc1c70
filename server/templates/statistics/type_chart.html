<h2>Calls by type</h2>
<table class="type-chart">
  {% for bar in charts::build_type_bars(statistics) %}
  <tr>
    <td>{{ bar.label }}</td>
    <td class="bar">
      <svg width="100%" height="10" aria-hidden="true">
        <rect class="current" width="{{ bar.width }}%" height="10" rx="2"/>
      </svg>
    </td>
    <td class="number">{{ bar.count }}</td>
    <td class="number">{{ "{:.1}"|format(bar.percent) }}%</td>
  </tr>
  {% endfor %}
</table>
