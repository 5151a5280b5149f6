import type { Phrases, Synonyms } from './phrases';

/** Left out of a title's word set. */
export const FILLER: Phrases = `a, an, the, and, or, of, to, in, on, at, by, for, from, with, into,
  vs, v, versus, against, is, are, was, were, be, been, being, has, have, had, do, does, did, will,
  it, its, his, her, their, this, that, he, him, they, jr, sr, ii, iii, iv, nfl,
  report, reports, reported, reportedly, source, sources, source says, sources say, ap source says,
  team says, per, according to, breaking, breaking news, just in, official, officially, now,
  expected to, set to, plan* to, intend* to`;

/** What follows one of these has not happened. */
export const HEDGES: Phrases = `may, can, must, need* to, if, whether, likely, unlikely, possible,
  possibly, potential, potentially, perhaps, maybe, almost, nearly, explore*, consider*,
  contemplate*, mull*, weigh*, eye*, eyeing, pursue*, seek*, want*, hope*, hopeful, try*,
  look* to, aim* to, urge*, push* for, open to, willing to, interest, interested, linked,
  inquire*, close to, near*, closing in, talks, negotiate*, negotiations, offer*, request*,
  demand*, shop*, hold* off on, chance, chances, option, options, candidate*, target*,
  favorite to, fear*, case for, time to, ways to, reasons to, keys to, how to, call* for, await*,
  deadline to, lead* to, on verge of, on the verge of, optimism, optimistic, work* to,
  work* toward, progress*, expected to trade, expected to be traded, plan* to trade, will trade,
  will be traded`;

/** These make a clause guesswork wherever they stand: "Trading Okonde would be a mistake". */
export const MODALS = ['could', 'should', 'would', 'might'];

/** These make guesswork of their clause and of all that follows. */
export const SPECULATION: Phrases = `rumor*, rumour*, speculation, buzz, mock, mock draft*, proposal*,
  propose*, pitch*, idea, ideas, hypothetical, scenario*, predict*, projected, projection*,
  suggest*, float*, landing spot*, suitor*, destination*, trade call*, possibility`;

export const DENIALS: Synonyms = {
  not: `not, no, never, wont, isnt, arent, wasnt, doesnt, dont, didnt, cant, cannot, hasnt,
    havent, wouldnt, shouldnt, couldnt, deny*, refuse*, reject*, fail* to, pass* on, turn* down,
    shoot* down, fall* through, fell through, call* off, cancel*, nix*, scrap*, refute*, void*,
    rescind*, back* out, false, unsigned`,
};

/** What follows one of these is background to the news, not the news. */
export const LINKS: Phrases = `after, before, following, amid, as, despite, since, while, because,
  ahead of, until, but, when, along with, thanks to, instead of, replace*, replacement*, ties to,
  without, leaving, prior to, heading into, entering`;

/** These mark what someone said or thinks about an event, which is a story of its own. */
export const COMMENTARY: Phrases = `why, how, what, who, which, where, say*, said, tell*, told,
  talk, speak*, spoke, discuss*, explain*, react, reacts, reacted, respond*, response, address*,
  comment*, weigh* in, open* up, reflect*, admit*, reveal*, share*, praise*, rip*, slam*, blast*,
  defends, thank*, message, statement on, farewell, ask*, believe*, think*, recall*, unpack*,
  mean*, impact*, affect*, shows, proves, fallout, ripple, behind the, inside the, revisit*,
  remember*, look* back, regret*, welcome*, fan, fans, fantasy, podcast, mailbag, survey, poll,
  quotes, make* sense, a mistake, excited to, blame*, celebrate*`;

/** These stand between a verb and its player without changing the news. */
export const DESCRIPTIONS: Phrases = `former, ex, veteran, vet, star, superstar, standout, rookie,
  new, young, longtime, starting, backup, key, top, free agent*, undrafted, year old, time, 2x, 3x,
  legend, great, champion, blockbuster, massive, major, huge, big, stunning, surprise, shock,
  suddenly, abruptly, unexpectedly, finally, another, pro bowler, own, impressive, also, legendary,
  mutually, shockingly, both`;
