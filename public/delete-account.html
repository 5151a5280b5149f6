<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Hashmark</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="site.css" />
    <script defer src="publisher.js"></script>
  </head>
  <body>
    <header class="masthead">
      <a href="about.html"><img src="mark.svg" alt="" width="32" height="32" />Hashmark</a>
      <h1>Delete your account</h1>
      <p>It takes effect at once, and it can’t be undone.</p>
    </header>
    <main>
      <section>
        <h2>In the app</h2>
        <ol>
          <li>Open <strong>More</strong>, and sign in if you haven’t.</li>
          <li>Choose <strong>Delete account</strong>, near the bottom.</li>
          <li>Confirm with <strong>Delete for good</strong>.</li>
        </ol>
        <p>You are signed out on every device.</p>
      </section>

      <section hidden>
        <h2>Without the app</h2>
        <p>
          Write to <a data-publisher="email"></a> from the address that you sign in with, and ask us
          to delete your Hashmark account.
        </p>
      </section>

      <section>
        <h2>What is erased</h2>
        <ul>
          <li>Your e-mail address and display name</li>
          <li>The text of your comments, and your name on them</li>
          <li>Your tags and reports</li>
          <li>Your follows, saved stories, blocks and mutes</li>
          <li>Your notification settings and registered devices</li>
          <li>Your stored feedback, and your account’s link to any purchase</li>
        </ul>
      </section>

      <section>
        <h2>What stays</h2>
        <ul>
          <li>
            If your posting is paused: a scrambled form of your address and the end date, until the
            pause is over.
          </li>
          <li>
            Moderators’ records of their decisions, and feedback that already reached us by e-mail.
          </li>
          <li>Any screenshot that you attached to feedback, no longer linked to your account.</li>
          <li>Your display name in the private lists of fans who blocked you.</li>
          <li>
            A Remove ads purchase, which belongs to your store account. You can restore it at any
            time.
          </li>
        </ul>
      </section>
    </main>
    <footer>
      <nav aria-label="Pages">
        <a href="about.html">About</a>
        <a href="terms.html">Terms</a>
        <a href="privacy.html">Privacy</a>
        <a href="contact.html">Contact</a>
        <a href="delete-account.html" aria-current="page">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
