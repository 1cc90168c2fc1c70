{% extends "printing/layout.html" %}

{% block document_title %}Training Transcript: {{ member.name }}{% endblock %}
{% block title %}Training Transcript{% endblock %}
{% block reference %}{{ member.name }}{% endblock %}

{% block styles %}
.nowrap {
  white-space: nowrap;
}

.instructor {
  width: 22%;
}
{% endblock %}

{% block content %}
<dl class="fields">
  <div>
    <dt>Rank</dt>
    <dd>{% if member.rank.is_empty() %}—{% else %}{{ member.rank }}{% endif %}</dd>
  </div>
  <div>
    <dt>Membership</dt>
    <dd>{% if member.active %}Active{% else %}Deactivated{% endif %}</dd>
  </div>
  <div>
    <dt>Training period</dt>
    <dd>{% if let Some(year) = year %}{{ year }}{% else %}All years{% endif %}</dd>
  </div>
  <div>
    <dt>Total hours</dt>
    <dd>{{ "{:.2}"|format(self.sum_hours()) }}</dd>
  </div>
</dl>

<section>
  <h2>Certifications</h2>
  {% if certifications.is_empty() %}
  <p class="muted">No certifications on record.</p>
  {% else %}
  <table>
    <thead>
      <tr class="nowrap">
        <th>Certification</th>
        <th>Issuer</th>
        <th>Issued</th>
        <th>Expires</th>
        <th>Status</th>
      </tr>
    </thead>
    <tbody>
      {% for certification in certifications %}
      <tr{% if certification.superseded_by_id.is_some() %} class="muted"{% endif %}>
        <td>{{ certification.name }}</td>
        <td>{{ certification.issuer }}</td>
        <td class="nowrap">{{ context.format_date(certification.issued_on) }}</td>
        <td class="nowrap">
          {% if let Some(expires_on) = certification.expires_on %}
          {{ context.format_date(expires_on) }}
          {% else %}
          Never
          {% endif %}
        </td>
        <td class="nowrap">
          {% match certification.expiry_state %}
          {% when ExpiryState::Valid %}Current
          {% when ExpiryState::Expiring %}<strong>Expiring</strong>
          {% when ExpiryState::Expired %}<strong>Expired</strong>
          {% when ExpiryState::Superseded %}Renewed
          {% endmatch %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% endif %}
</section>

{% if sessions.is_empty() %}
<section>
  <h2>Training</h2>
  <p class="muted">No training on record for this period.</p>
</section>
{% else %}
<section>
  <h2>Hours by category</h2>
  <table>
    <thead>
      <tr>
        <th>Year</th>
        {% for category in TrainingCategory::ALL.iter() %}
        <th class="number">{{ category.label() }}</th>
        {% endfor %}
        <th class="number">Total</th>
      </tr>
    </thead>
    <tbody>
      {% for totals in self.sum_hours_by_year() %}
      <tr>
        <td>{{ totals.year }}</td>
        {% for hours in totals.category_hours %}
        <td class="number">
          {% if hours.is_zero() %}—{% else %}{{ "{:.2}"|format(hours) }}{% endif %}
        </td>
        {% endfor %}
        <td class="number"><strong>{{ "{:.2}"|format(totals.total_hours) }}</strong></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>

<section>
  <h2>Sessions attended</h2>
  <table>
    <thead>
      <tr class="nowrap">
        <th>Date</th>
        <th>Topic</th>
        <th>Category</th>
        <th class="instructor">Instructor</th>
        <th class="number">Hours</th>
      </tr>
    </thead>
    <tbody>
      {% for session in sessions %}
      <tr>
        <td class="nowrap">{{ context.format_date(session.date) }}</td>
        <td>{{ session.topic }}</td>
        <td class="nowrap">{{ session.category.label() }}</td>
        <td>{{ session.instructor }}</td>
        <td class="number">{{ "{:.2}"|format(session.hours) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}

<div class="signatures">
  <div>Training officer</div>
  <div>Date</div>
</div>
{% endblock %}
