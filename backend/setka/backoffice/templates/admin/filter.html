{# Unfold puts "By" before the title, which needs another grammatical case in Russian. #}
<div class="stack is-tight">
  <h3 class="primary">{{ title|capfirst }}</h3>
  <div class="chips">
    {% for choice in choices %}
      <a href="{{ choice.query_string|iriencode }}" aria-current="{{ choice.selected|yesno:'true,false' }}">{{ choice.display }}</a>
    {% endfor %}
  </div>
</div>
