{%- macro format_range(first_date, last_date) -%}
  {{ format_date(first_date) }}{% if last_date != first_date %} – {{ format_date(last_date) }}{% endif %}
{%- endmacro -%}

{%- macro format_entry_count(count) -%}
  {{ "{:,}".format(count) }} {{ "entry" if count == 1 else "entries" }}
{%- endmacro -%}

{%- macro render_totals(hours_by_category, total_label) -%}
  <dl class="totals">
    {%- for category, hours in hours_by_category.items() %}
    <div><dt>{{ category | capitalize }}</dt><dd>{{ format_hours(hours) }}</dd></div>
    {%- endfor %}
    <div class="sum"><dt>{{ total_label }}</dt><dd>{{ format_hours(hours_by_category.values() | sum) }}</dd></div>
  </dl>
{%- endmacro -%}

{%- macro render_summary() -%}
  <div class="summary">
    <h1>Aviation Maintenance Experience Record</h1>
    <dl class="facts">
      <div class="mechanic"><dt>Mechanic</dt><dd>{{ mechanic_name or "" }}</dd></div>
      <div><dt>Period</dt><dd>{{ format_range(start_date, end_date) }}</dd></div>
      <div><dt>Prepared</dt><dd>{{ format_date(today) }}</dd></div>
    </dl>
    {{ render_totals(hours_by_category, "Total hours") }}
    <p>I performed the work in this record of {{ format_entry_count(entry_count) }}, and the dates and hours are true to the best of my knowledge.</p>
    <div class="signature-lines"><span class="wide">Mechanic’s signature</span><span>Date</span></div>
    <p class="notice">A personal record kept with Longeron, which is independent of the FAA. It is not an FAA form. An FAA inspector decides whether experience meets 14 CFR 65.77.</p>
  </div>
{%- endmacro -%}

{%- macro render_entries(page) -%}
  <table>
    <thead>
      <tr><th class="date">Date</th><th class="category">Category</th><th>Work performed</th><th class="aircraft">Aircraft</th><th class="supervisor">Supervisor</th><th class="hours">Hours</th></tr>
    </thead>
    <tbody>
      {%- for entry in page.entries %}
      <tr>
        <td class="date">{{ format_date(entry.date) }}</td>
        <td>{{ entry.category | capitalize }}</td>
        <td>{{ entry.task }}{% if entry.notes %}<div class="notes">{{ entry.notes }}</div>{% endif %}</td>
        <td>{{ entry.aircraft or "—" }}</td>
        <td>{{ entry.supervisor or "—" }}</td>
        <td class="hours">{{ format_hours(entry.hours) }}</td>
      </tr>
      {%- endfor %}
    </tbody>
  </table>
  <dl class="page-totals">
    <div><dt>Brought forward</dt><dd>{{ format_hours(page.hours_brought_forward) }}</dd></div>
    <div><dt>This page</dt><dd>{{ format_hours(page.hours) }}</dd></div>
    <div><dt>Running total</dt><dd>{{ format_hours(page.running_hours) }}</dd></div>
  </dl>
{%- endmacro -%}

{%- macro render_subtotal(subtotal) -%}
  <div class="verification">
    <div class="verification-header">
      <div>
        <h3>{{ subtotal.name or "No supervisor recorded" }}</h3>
        <p>{{ format_entry_count(subtotal.entry_count) }} · {{ format_range(subtotal.first_date, subtotal.last_date) }}</p>
      </div>
      {{ render_totals(subtotal.hours_by_category, "Subtotal") }}
    </div>
    {%- if subtotal.name %}
    <p class="statement">I supervised the work listed with my name in this record, and the hours above are correct to the best of my knowledge.</p>
    <div class="signature-lines"><span class="wide">Signature</span><span>Certificate number</span><span>Ratings or position</span><span>Date</span></div>
    {%- endif %}
  </div>
{%- endmacro -%}

<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="format-detection" content="telephone=no">
  <title>Aviation Maintenance Experience Record</title>
  <style>{% include "experience_record.css" %}</style>
</head>
<body>
  {%- for page in pages %}
  <section class="page">
    <header>
      <b>{{ mechanic_name or "" }}</b>
      <span>Experience record · {{ format_range(start_date, end_date) }} · Page {{ loop.index }} of {{ loop.length }}</span>
    </header>
    {% if loop.first %}{{ render_summary() }}{% endif %}
    {% if page.entries %}{{ render_entries(page) }}{% endif %}
    {% if page.subtotals %}<h2>Supervisor verification</h2>{% endif %}
    {% for subtotal in page.subtotals %}{{ render_subtotal(subtotal) }}{% endfor %}
  </section>
  {%- endfor %}
</body>
</html>
