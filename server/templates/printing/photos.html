<div class="photos">
  {% for photo in photos %}
  <figure>
    {% if let Some(url) = photo %}
    <img src="{{ url }}" alt="Photo {{ loop.index }}">
    {% else %}
    <p class="notice">This photo is unavailable.</p>
    {% endif %}
    <figcaption>Photo {{ loop.index }} of {{ photos.len() }}</figcaption>
  </figure>
  {% endfor %}
</div>
