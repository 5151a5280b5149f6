<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy policy · Hashmark</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="site.css" />
    <script defer src="publisher.js"></script>
  </head>
  <body>
    <header class="masthead">
      <a href="about.html"><img src="mark.svg" alt="" width="32" height="32" />Hashmark</a>
      <h1>Privacy policy</h1>
      <p>What Hashmark keeps, why, and how to get rid of it.</p>
    </header>
    <main>
      <section>
        <h2>In short</h2>
        <ul>
          <li>You can read everything without an account.</li>
          <li>Other fans see your display name and comments, never your e-mail address.</li>
          <li>Hashmark doesn’t ask for your location or contacts.</li>
        </ul>
        <p hidden>Hashmark is published by <span data-publisher="name"></span>.</p>
      </section>

      <section>
        <h2>On your device</h2>
        <p>
          The app keeps your follows, saved stories, blocks, mutes and settings, which stories you
          have read, recent news for offline use, and anything waiting to be sent. It also makes a
          random identifier for this installation. Signing out removes your account’s data from the
          device.
        </p>
      </section>

      <section>
        <h2>On our servers</h2>
        <dl>
          <dt>Your account</dt>
          <dd>
            Your e-mail address, for signing in; your display name; when you joined and accepted the
            terms; and your role and any pause on posting. Kept until you delete the account.
          </dd>
          <dt>Follows, saved stories, blocks and mutes</dt>
          <dd>
            Stored once you sign in, so that they reach your other devices. No other fan or
            moderator can read them. When you remove one, a note of the removal stays until you
            delete the account.
          </dd>
          <dt>Comments, tags and reports</dt>
          <dd>
            Comments are public. Tags are shown only as totals. Reports, hidden comments and a
            record of each moderation decision are seen by moderators.
          </dd>
          <dt>Notifications</dt>
          <dd>
            If you turn them on, with or without an account: your device’s notification address, the
            topics, blocks and mutes that decide what to send, and which alerts you were recently
            sent.
          </dd>
          <dt>Purchases</dt>
          <dd>
            If you remove ads: the store’s receipt, linked to your account or installation. The
            store takes the payment, and we never see your card.
          </dd>
          <dt>Feedback</dt>
          <dd>
            What you write, the app’s version, your account if you are signed in, and any contact
            details or screenshot that you add. Our staff read it, and get a copy by e-mail.
          </dd>
          <dt>Protection from abuse</dt>
          <dd>
            Scrambled forms of sign-in codes, e-mail addresses and network addresses, used to limit
            repeated attempts. They are deleted automatically within days. Our host also logs
            requests, with their network addresses.
          </dd>
        </dl>
      </section>

      <section>
        <h2>Who else is involved</h2>
        <dl>
          <dt>Google Firebase</dt>
          <dd>Runs our servers, database and sign-in.</dd>
          <dt>Delivery services</dt>
          <dd>
            Our mail provider handles your address when we send a code. Notifications travel through
            your device’s notification service.
          </dd>
          <dt>Publishers</dt>
          <dd>
            Pictures and articles load from each outlet’s own site, which sees your network address
            and may set cookies under its own policy.
          </dd>
          <dt>YouTube</dt>
          <dd>
            Hashmark uses YouTube API Services. Thumbnails and the player load from YouTube, under
            the <a href="https://policies.google.com/privacy">Google Privacy Policy</a> and the
            <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>. Hashmark has no
            access to your YouTube account.
          </dd>
          <dt>App stores</dt>
          <dd>We check a receipt with the store that issued it.</dd>
        </dl>
      </section>

      <section>
        <h2>Your choices</h2>
        <p>
          In More you can change your name, turn notifications off, sign out, or
          <a href="delete-account.html">delete your account</a>. For a copy of your data, a
          correction or any question about privacy, <a href="contact.html">contact us</a>.
        </p>
      </section>
    </main>
    <footer>
      <nav aria-label="Pages">
        <a href="about.html">About</a>
        <a href="terms.html">Terms</a>
        <a href="privacy.html" aria-current="page">Privacy</a>
        <a href="contact.html">Contact</a>
        <a href="delete-account.html">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
