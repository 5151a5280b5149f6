export const MUTE_SET_IDS = ['betting'] as const;
export type MuteSetId = (typeof MUTE_SET_IDS)[number];

interface MuteSet {
  /** Folded, as `wordsOf` gives them. Each also matches its plural. */
  phrases: readonly string[];
  /** Sayings that hold one of the phrases and mean something else. */
  except: readonly string[];
}

export const MUTE_SETS: Record<MuteSetId, MuteSet> = {
  betting: {
    phrases: [
      'against the spread',
      'anytime td',
      'anytime touchdown',
      'best bets',
      'bet of the week',
      'bet365',
      'betmgm',
      'bets for',
      'betting',
      'bettor',
      'bonus bet',
      'bonus code',
      'cover the spread',
      'draftkings',
      'fanduel',
      'home favorite',
      'home underdog',
      'how to bet',
      'kalshi',
      'money line',
      'moneyline',
      'odds',
      'oddsmaker',
      'over under',
      'parlay',
      'player prop',
      'point favorite',
      'point spread',
      'point underdog',
      'polymarket',
      'prizepicks',
      'promo code',
      'prop bet',
      'prop pick',
      'road favorite',
      'road underdog',
      'sportsbook',
      'touchdown favorite',
      'wager',
    ],
    except: [
      'all odds',
      'at odds',
      'betting on himself',
      'defy odds',
      'long odds',
      'odds and ends',
      'playoff odds',
      'playoff picture odds',
      'the odds',
    ],
  },
};
