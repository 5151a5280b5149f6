export const videosStrings = {
  subtitle: (team?: string): string => (team ? `The ${team} on YouTube` : 'From YouTube'),
  broadcast: { live: 'Live', upcoming: 'Upcoming' },
  opensElsewhere: 'Opens in YouTube',

  unavailable: 'Videos unavailable, retry',
  stillUnavailable: 'Still no luck. Try again in a few minutes.',
  emptyTitle: 'No videos yet',
  emptyHint: 'New uploads about the team appear here.',
  checkAgain: 'Check again',
  unconfiguredTitle: 'Videos aren’t available yet',
  unconfiguredHint: 'Until they are, the Feed has the latest on the team.',

  watchOnYouTube: 'Watch on YouTube',
  moreVideos: 'More videos',
  playerFailure: {
    refused: 'This video plays only on YouTube.',
    unreachable: 'The player couldn’t load.',
  },
  goneTitle: 'This video is no longer here',
  allVideos: 'See all videos',

  credit: 'Videos are provided by YouTube.',
  youTubeTerms: 'YouTube Terms',
  googlePrivacy: 'Google Privacy Policy',
};
