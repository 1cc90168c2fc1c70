{% extends "printing/layout.html" %}

{% block document_title %}Inspection notice: {{ inspection.occupancy_name }}{% endblock %}
{% block title %}Inspection notice{% endblock %}
{% block reference %}{{ context.format_date(inspection.content.date) }}{% endblock %}

{% block styles %}
.result { font-size: 13pt; font-weight: 700; }
.acknowledgement { break-inside: avoid; }
{% endblock %}

{% block content %}
<dl class="fields">
  <div class="wide"><dt>Occupancy</dt><dd>{{ inspection.occupancy_name }}</dd></div>
  <div class="wide"><dt>Address</dt><dd>{{ inspection.occupancy_address }}</dd></div>
  <div class="wide"><dt>Inspector</dt><dd>{{ inspection.inspector_name }}</dd></div>
  <div><dt>Inspected on</dt><dd>{{ context.format_date(inspection.content.date) }}</dd></div>
  {% if let Some(previous) = previous %}
  <div><dt>Follows inspection of</dt><dd>{{ context.format_date(previous.content.date) }}</dd></div>
  {% endif %}
</dl>

<div class="notice">
  <p class="result">
    {% match inspection.content.result %}
    {% when InspectionResult::Pass %}Result: Pass
    {% when InspectionResult::Fail %}Result: Fail
    {% when InspectionResult::Reinspect %}Result: Re-inspect
    {% endmatch %}
  </p>
  {% if let Some(date) = inspection.content.follow_up_date %}
  <p>
    A follow-up inspection is due on <strong>{{ context.format_date(date) }}</strong>.
    {% if !inspection.content.violations.is_empty() %}
    Correct the violations below before then.
    {% endif %}
  </p>
  {% endif %}
</div>

<section>
  <h2>Violations</h2>
  {% if inspection.content.violations.is_empty() %}
  <p class="muted">None recorded.</p>
  {% else %}
  <p class="text">{{ inspection.content.violations }}</p>
  {% endif %}
</section>

{% if let Some(previous) = previous %}
{% if !previous.content.violations.is_empty() %}
<section>
  <h2>Violations found on {{ context.format_date(previous.content.date) }}</h2>
  <p class="text muted">{{ previous.content.violations }}</p>
</section>
{% endif %}
{% endif %}

<section class="acknowledgement">
  <h2>Acknowledgement</h2>
  <p>The owner's or occupant's signature confirms receipt of this notice.</p>
  <div class="signatures"><div>Inspector</div><div>Owner or occupant</div><div>Date</div></div>
</section>

{% if !photos.is_empty() %}
<section>
  <h2>Photos</h2>
  {% include "printing/photos.html" %}
</section>
{% endif %}
{% endblock %}
