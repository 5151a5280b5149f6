<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Contact · Hashmark</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="site.css" />
    <script defer src="publisher.js"></script>
  </head>
  <body>
    <header class="masthead">
      <a href="about.html"><img src="mark.svg" alt="" width="32" height="32" />Hashmark</a>
      <h1>Contact</h1>
      <p>Questions, corrections and complaints are all welcome.</p>
    </header>
    <main>
      <section hidden>
        <h2>By e-mail</h2>
        <p><a data-publisher="email"></a></p>
      </section>

      <section>
        <h2>From the app</h2>
        <p>
          Open <strong>More</strong>, then <strong>Send feedback</strong>. You don’t need an
          account. Add a way to reach you if you’d like a reply.
        </p>
      </section>

      <section>
        <h2>What to tell us</h2>
        <dl>
          <dt>A comment or a fan</dt>
          <dd>
            Choose Report in the comment’s menu, which goes straight to the moderators. To appeal a
            decision, send us your display name.
          </dd>
          <dt>An ad</dt>
          <dd>Say what it showed, and roughly when you saw it.</dd>
          <dt>A mistake in a story</dt>
          <dd>
            The outlet named on the story wrote it, so corrections go to them. If we grouped or
            labeled it wrongly, send us the headline.
          </dd>
          <dt>Your outlet or channel</dt>
          <dd>
            To be added or removed, or to raise a copyright concern, send us its name and the
            address of the feed, page or video.
          </dd>
        </dl>
      </section>

      <section hidden>
        <h2>By mail</h2>
        <p><span data-publisher="postalAddress"></span></p>
      </section>
    </main>
    <footer>
      <nav aria-label="Pages">
        <a href="about.html">About</a>
        <a href="terms.html">Terms</a>
        <a href="privacy.html">Privacy</a>
        <a href="contact.html" aria-current="page">Contact</a>
        <a href="delete-account.html">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
