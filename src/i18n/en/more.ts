export const moreStrings = {
  tagline: 'Your account and settings',
  yourNews: 'Your news',
  hidden: 'Muted and blocked',
  staff: 'Staff',
  support: 'Support Hashmark',
  about: 'About',
  pages: {
    terms: 'Community terms',
    privacy: 'Privacy policy',
    contact: 'Contact us',
    'delete-account': 'Deleting your data',
  },
  version: (version: string): string => `Hashmark ${version}`,
};
