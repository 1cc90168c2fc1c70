{% extends "printing/layout.html" %}

{% macro render_table(name) %}
{% let table = name.build_table(statistics) %}
<h2>{{ table.title }}</h2>
{% if let Some(first_row) = table.rows.first() %}
<table>
  <thead>
    <tr>
      {% for (column, value) in table.columns.iter().zip(first_row.iter()) %}
      <th scope="col"{% if value.is_numeric() %} class="number"{% endif %}>{{ column }}</th>
      {% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for row in table.rows %}
    <tr>
      {%- for value in row -%}
      <td{% if value.is_numeric() %} class="number"{% endif %}>{{ value.to_printed_text(context) }}</td>
      {%- endfor -%}
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}
<p class="muted">None on record.</p>
{% endif %}
{% endmacro %}

{% block document_title %}Board Report: {{ period_label }}{% endblock %}
{% block title %}Board Report{% if let Some(name) = statistics.station_name %} · {{ name }}{% endif %}{% endblock %}
{% block reference %}{{ period_label }}{% endblock %}

{% block styles %}{% include "statistics/board_report.css" %}{% endblock %}

{% block content %}
{% if statistics.incident_count == 0 %}
<p class="notice">No calls in this period.</p>
{% else %}
<dl class="fields key-figures">
  {% for (label, value) in self.list_key_figures() %}
  <div>
    <dt>{{ label }}</dt>
    <dd>{{ value.to_printed_text(context) }}</dd>
  </div>
  {% endfor %}
</dl>
{% if let Some(comparison) = self.format_comparison() %}
<p class="comparison">{{ comparison }}</p>
{% endif %}

<section class="unbroken">{% include "statistics/period_chart.html" %}</section>
<section class="unbroken">{% include "statistics/type_chart.html" %}</section>
<section class="unbroken">{{ render_table(TableName::Times) }}</section>
<section class="unbroken">{{ render_table(TableName::ResponseGoal) }}</section>
<section class="unbroken">{% include "statistics/heatmap.html" %}</section>
{% endif %}

<div class="columns unbroken">
  <section>{{ render_table(TableName::Losses) }}</section>
  <section>{{ render_table(TableName::Inspections) }}</section>
</div>
<section class="unbroken">{{ render_table(TableName::Training) }}</section>
{% if statistics.incident_count > 0 %}
<section>{{ render_table(TableName::Apparatus) }}</section>
{% endif %}
<section>
  {{ render_table(TableName::Attendance) }}
  <p class="note">
    {{ self.format_attendance_note() }}
    Attendance follows the personnel list of a submitted or approved report, and otherwise the
    members' status taps.
    {% if is_attendance_restricted %}Only {{ context.printed_by }}'s own figures are shown.{% endif %}
  </p>
</section>
{% if statistics.incident_count > 0 %}
<section class="unbroken">{{ render_table(TableName::Periods) }}</section>
{% endif %}
{% endblock %}
