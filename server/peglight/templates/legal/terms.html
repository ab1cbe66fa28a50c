{% extends "legal/layout.html" %}
{% block title %}Terms of Use{% endblock %}
{% block content %}
<p>{{ config.OPERATOR_NAME }} runs the Peglight community. By signing in you accept these terms. Scanning, drawing, stock and building work without an account.</p>
<h2>Your account</h2>
<p>You must be at least 13, or older if your country requires it. You can delete your account at any time under Me.</p>
<h2>What you publish</h2>
<p>Your work stays yours. Publish only what you made or have permission to share. You allow us to store it and show it in Peglight until you delete it, and you allow other crafters to import your patterns and build them for personal use. Copies they have already imported stay on their phones.</p>
<h2>What isn't allowed</h2>
<p>We don't tolerate objectionable content or abusive behavior. That includes:</p>
<ul>
  <li>Sexual, violent, hateful or illegal content</li>
  <li>Harassing or impersonating someone, or sharing their personal details</li>
  <li>Spam and advertising</li>
  <li>Work that infringes someone's copyright</li>
</ul>
<h2>Review, reports and bans</h2>
<p>A person reviews every post, name and avatar before it's public. You can report any post or artist, and block any member. We handle reports within 24 hours, remove what breaks these terms, and may ban the account. To appeal, write to us.</p>
<h2>The service</h2>
<p>You can publish up to 20 posts a day. The community is provided as it is, and may change or be unavailable. As far as the law allows, we aren't liable for losses from using it. Your rights as a consumer aren't affected.</p>
{% endblock %}
