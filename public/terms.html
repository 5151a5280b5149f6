<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Community terms · Hashmark</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="site.css" />
    <script defer src="publisher.js"></script>
  </head>
  <body>
    <header class="masthead">
      <a href="about.html"><img src="mark.svg" alt="" width="32" height="32" />Hashmark</a>
      <h1>Community terms</h1>
      <p>Argue about the game as hard as you like. Leave each other in one piece.</p>
    </header>
    <main>
      <section>
        <h2>Your agreement</h2>
        <p>
          You accept these terms when you create an account. They cover your display name, comments,
          tags and reports. You must be at least 13, and old enough to have an online account where
          you live.
        </p>
        <p hidden>Hashmark is published by <span data-publisher="name"></span>.</p>
      </section>

      <section>
        <h2>What isn’t allowed</h2>
        <p>There is no tolerance for objectionable content or abusive users. Don’t post:</p>
        <ul>
          <li>slurs, or attacks on people for who they are;</li>
          <li>
            harassment, bullying, threats or wishes of injury, whether aimed at a fan, a player or
            anyone else;
          </li>
          <li>sexual content, graphic violence, or anything that endangers a child;</li>
          <li>other people’s private details;</li>
          <li>spam, scams, advertising or the same thing over and over;</li>
          <li>anything illegal, or work that you have no right to share.</li>
        </ul>
        <p>
          Don’t pose as someone else, and don’t report comments just because you disagree with them.
        </p>
      </section>

      <section>
        <h2>Reporting and blocking</h2>
        <p>
          Every comment’s menu lets you report it or block its author. The author isn’t told who did
          either. Blocking hides that person’s comments from you until you undo it in More.
        </p>
      </section>

      <section>
        <h2>What moderators do</h2>
        <p>
          Moderators review reported comments. A comment with three open reports is hidden until
          they do, and so is one that our filter holds back. They may hide a comment or pause its
          author’s posting for seven days. Deleting your account doesn’t end a pause.
        </p>
        <p>If you think we got a decision wrong, <a href="contact.html">tell us</a>.</p>
      </section>

      <section>
        <h2>What you post</h2>
        <p>
          Your words stay yours, and you are responsible for them. You allow us to store them and
          show them in Hashmark, where anyone can read them beside your display name. You can delete
          a comment, or <a href="delete-account.html">your whole account</a>.
        </p>
      </section>

      <section>
        <h2>Other people’s content</h2>
        <p>
          Articles open on their publishers’ sites, under their terms. Videos come from YouTube, and
          by using Hashmark you agree to be bound by the
          <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>. News and scores
          can be late or wrong, so don’t stake money on them.
        </p>
      </section>
    </main>
    <footer>
      <nav aria-label="Pages">
        <a href="about.html">About</a>
        <a href="terms.html" aria-current="page">Terms</a>
        <a href="privacy.html">Privacy</a>
        <a href="contact.html">Contact</a>
        <a href="delete-account.html">Delete account</a>
      </nav>
    </footer>
  </body>
</html>
