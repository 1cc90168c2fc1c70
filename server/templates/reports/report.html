{% extends "printing/layout.html" %}

{% macro time_field(label, value) %}
<div>
  <dt>{{ label }}</dt>
  {% if let Some(instant) = value %}
  <dd>{{ context.format_date_time(instant) }}</dd>
  {% else %}
  <dd class="muted">—</dd>
  {% endif %}
</div>
{% endmacro %}

{% macro member_name(member) -%}
{{ member.name }}{% if !member.rank.is_empty() %}<span class="muted">, {{ member.rank }}</span>{% endif %}
{%- endmacro %}

{% macro text_section(heading, text) %}
<section>
  <h2>{{ heading }}</h2>
  {% if text.is_empty() %}
  <p class="muted">None recorded.</p>
  {% else %}
  <p class="text">{{ text }}</p>
  {% endif %}
</section>
{% endmacro %}

{% block document_title %}Incident Report {{ report.incident.number }}{% endblock %}
{% block title %}Incident Report{% endblock %}
{% block reference %}{{ report.incident.number }}{% endblock %}

{% block styles %}
{% include "reports/report.css" %}
{# HTML escaping does not protect a CSS string, so text that users enter must not appear here. #}
@page {
  @bottom-left {
    content: 'Incident Report {{ report.incident.number }}
      {%- if let Some(mark) = watermark %} · {{ mark.label() }}{% endif %}';
  }
}
{% endblock %}

{% block content %}
{% if let Some(mark) = watermark %}
<div class="watermark" aria-hidden="true">{{ mark.label() }}</div>
<p class="notice">
  <strong>{{ mark.label() }}.</strong>
  {% match mark %}
  {% when Watermark::Draft %}This report has not been approved and may change.
  {% when Watermark::Superseded %}A later revision of this report has been approved.
  {% when Watermark::Void %}This incident was voided.
  {% endmatch %}
</p>
{% endif %}

<dl class="fields">
  <div class="wide">
    <dt>Location</dt>
    <dd class="prominent">{{ report.incident.address }}</dd>
  </div>
  <div>
    <dt>Incident type</dt>
    <dd class="prominent">{{ report.incident.type.label() }}</dd>
  </div>
  <div>
    <dt>Opened</dt>
    <dd>{{ context.format_date_time(report.incident.opened_at) }}</dd>
  </div>
  <div class="wide">
    <dt>Property loss</dt>
    <dd class="prominent">
      {% if let Some(amount) = report.content.property_loss %}{{ context.format_money(amount) }}
      {% else %}Unknown{% endif %}
    </dd>
  </div>
  <div>
    <dt>Injuries</dt>
    <dd class="prominent">{{ report.content.injuries }}</dd>
  </div>
  {% if let Some(external_number) = report.incident.external_number %}
  <div>
    <dt>Dispatch number</dt>
    <dd>{{ external_number }}</dd>
  </div>
  {% endif %}
</dl>

<section>
  <h2>Times</h2>
  <dl class="fields">
    {{ time_field("Dispatched", report.content.dispatched_at) }}
    {{ time_field("En route", report.content.en_route_at) }}
    {{ time_field("On scene", report.content.on_scene_at) }}
    {{ time_field("Cleared", report.content.cleared_at) }}
  </dl>
</section>

<section>
  <h2>Units</h2>
  {% if report.apparatus.is_empty() %}
  <p class="muted">None recorded.</p>
  {% else %}
  <table>
    <thead>
      <tr>
        <th>Unit</th>
        <th>Type</th>
        <th>Dispatched</th>
        <th>En route</th>
        <th>On scene</th>
        <th>Cleared</th>
      </tr>
    </thead>
    <tbody>
      {% for unit in report.apparatus %}
      <tr>
        <td><strong>{{ unit.unit_number }}</strong></td>
        <td>{{ unit.kind }}</td>
        <td>{{ self.format_apparatus_time(unit.dispatched_at) }}</td>
        <td>{{ self.format_apparatus_time(unit.en_route_at) }}</td>
        <td>{{ self.format_apparatus_time(unit.on_scene_at) }}</td>
        <td>{{ self.format_apparatus_time(unit.cleared_at) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% endif %}
</section>

<section>
  <h2>Personnel</h2>
  <ul class="personnel">
    {% for member in report.personnel %}
    <li>{{ member_name(member) }}</li>
    {% else %}
    <li class="muted">None recorded.</li>
    {% endfor %}
  </ul>
</section>

{% if includes_narrative %}
{{ text_section("Narrative", report.content.narrative) }}
{{ text_section("Actions taken", report.content.actions_taken) }}
{% if let Some(reason) = report.amendment_reason %}
{{ text_section("Reason for amendment", reason) }}
{% endif %}
{% endif %}

<section class="approval">
  <h2>Approval</h2>
  <dl class="fields">
    <div class="wide">
      <dt>Prepared by</dt>
      <dd>{{ member_name(report.author) }}</dd>
    </div>
    {{ time_field("Submitted", report.submitted_at) }}
  </dl>
  <dl class="fields">
    <div class="wide">
      <dt>Approved by</dt>
      {% if report.status != ReportStatus::Approved %}
      <dd class="muted">Not approved</dd>
      {% else if let Some(reviewer) = report.reviewer %}
      <dd>{{ member_name(reviewer) }}</dd>
      {% endif %}
    </div>
    {% if report.status == ReportStatus::Approved %}
    {{ time_field("Approved", report.review.approved_at) }}
    <div>
      <dt>Revision</dt>
      <dd>{{ report.revision_count }}</dd>
    </div>
    {% endif %}
  </dl>
</section>

{% let omits_photos = photos.len() < report.content.photo_keys.len() %}
{% if !includes_narrative || omits_photos %}
<p class="notice">
  {% if !includes_narrative %}The narrative and actions taken are not included in this copy.{% endif %}
  {% if omits_photos %}Photos are on file with the department.{% endif %}
</p>
{% endif %}

{% if !photos.is_empty() %}
<section>
  <h2>Photos</h2>
  {% include "printing/photos.html" %}
</section>
{% endif %}
{% endblock %}
