{% extends "legal/layout.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block content %}
<p>{{ config.OPERATOR_NAME }} is responsible for the data described here. We don't sell it, and we show no ads.</p>
<h2>On your phone only</h2>
<p>Your patterns, bead stock, build progress and the photos you scan stay on your phone. A pattern reaches us only when you publish it.</p>
<h2>If you sign in</h2>
<ul>
  <li>We store the identifier your sign-in provider gives us, but not your email address or phone number.</li>
  <li>We store your name, avatar, posts, saves, follows, blocks and reports, to run the community.</li>
  <li>Your approved name, avatar and posts, and your follower count, are public. Moderators see them first, and see your reports.</li>
  <li>We remove the location and all other metadata from the pictures you upload.</li>
</ul>
<h2>Usage statistics</h2>
<p>The app tells us which features are used, with a random identifier. We never store it with your account or your network address. You can turn this off under Me.</p>
<h2>Network addresses</h2>
<p>To stop floods, we count requests from each network address and keep that count for up to an hour.</p>
<h2>Deleting your data</h2>
<p>Deleting a post removes its picture and pattern. Deleting your account removes your profile, posts, saves, follows and blocks. Reports you filed and moderators' decisions stay, without your name. Deleted data leaves our backups as they expire.</p>
<h2>Your rights</h2>
<p>Write to us for a copy of your data, or to correct or erase it, also if your account was banned. You can also complain to your data protection authority.</p>
{% endblock %}
