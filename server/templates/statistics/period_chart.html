{% let chart = charts::build_period_chart(statistics) %}
<h2>Calls over time</h2>
<svg width="100%" height="190" role="img" aria-label="Calls in each period against the year before. The last table of this report has the counts.">
  <svg x="100%">
    <rect class="previous" x="-170" y="2" width="9" height="9"/>
    <text x="-157" y="10">Year before</text>
    <rect class="current" x="-80" y="2" width="9" height="9"/>
    <text x="-67" y="10">This period</text>
  </svg>
  <svg x="7%" y="22" width="93%" height="148">
    {% for line in chart.grid_lines %}
    <line x2="100%" y1="{{ line.y }}%" y2="{{ line.y }}%"/>
    <text x="-6" y="{{ line.y }}%" dy="3" text-anchor="end">{{ line.label }}</text>
    {% endfor %}
    {% for group in chart.groups %}
    <rect class="previous" x="{{ group.center_x - chart.bar_width }}%" y="{{ 100.0 - group.previous_height }}%" width="{{ chart.bar_width }}%" height="{{ group.previous_height }}%"/>
    <rect class="current" x="{{ group.center_x }}%" y="{{ 100.0 - group.height }}%" width="{{ chart.bar_width }}%" height="{{ group.height }}%"/>
    {% if let Some(label) = group.label %}
    <text x="{{ group.center_x }}%" y="100%" dy="14" text-anchor="middle">{{ label }}</text>
    {% endif %}
    {% endfor %}
  </svg>
</svg>
