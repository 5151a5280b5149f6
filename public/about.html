<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Every story, once · Hashmark</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="site.css" />
    <script defer src="publisher.js"></script>
  </head>
  <body>
    <header class="masthead">
      <a href="about.html"><img src="mark.svg" alt="" width="32" height="32" />Hashmark</a>
      <h1>Every story, once</h1>
      <p>One team’s news, scores and videos, with the fans who follow it.</p>
    </header>
    <main>
      <section>
        <h2>All the coverage, none of the repeats</h2>
        <p>
          Hashmark gathers your team’s news from many outlets and shows each story as one card. Hold
          a card to see everyone who covered it, and read it on the publisher’s own page.
        </p>
      </section>

      <section>
        <h2>Made for game week</h2>
        <ul>
          <li>Follow players and subjects, and get an alert when news breaks.</li>
          <li>Keep up with live scores from your team and the rest of the league.</li>
          <li>Watch the latest videos from the channels that cover the team.</li>
          <li>Comment on stories, and tag them as a must-read or a rumor.</li>
          <li>Save stories for later, and block the sources you’re done with.</li>
        </ul>
        <p>You need an account only to comment, tag and sync between devices.</p>
      </section>

      <section>
        <h2>Who is behind it</h2>
        <p hidden>Hashmark is published by <span data-publisher="name"></span>.</p>
        <p>
          Stories and videos belong to the outlets named on them. Team and league names belong to
          their owners, and appear only to say what the news is about.
        </p>
      </section>
    </main>
    <footer>
      <nav aria-label="Pages">
        <a href="about.html" aria-current="page">About</a>
        <a href="terms.html">Terms</a>
        <a href="privacy.html">Privacy</a>
        <a href="contact.html">Contact</a>
        <a href="delete-account.html">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
