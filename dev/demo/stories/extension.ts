import type { DemoSection } from './types';

export const EXTENSION: DemoSection = {
  name: 'Contracts',
  background: [
    'Kai Montrose, 25, came to Harbor City as a third-round pick and has led the team in catches ever since. He has 3,904 receiving yards, more than any Admiral in his first four seasons.',
    '“I grew up twenty minutes from this stadium, and I could hear it from my grandmother’s porch,” he said this summer. “I have never wanted to play anywhere else.”',
    'General manager Nadia Ashworth has made a habit of paying her best players a year early. Quarterback Beckett Lowery and left tackle Sione Talakai are both signed for three more seasons.',
    'Lowery has never hidden his view. “Give him whatever he wants,” he said. “Then give him a little more, and tell him it came from me.”',
  ],
  stories: [
    {
      hour: -17,
      picture: ['contract', 'sea'],
      summary:
        'The sides are said to agree on the years, and to be a few million apart on the guarantee.',
      titles: {
        tideline: 'Kai Montrose, Admirals making progress in extension talks',
        gridiron: 'Sources: Admirals making progress in talks on Kai Montrose extension',
      },
    },
    {
      hour: -0.3,
      breaking: true,
      picture: ['jersey', 'gold', '11'],
      summary:
        'The hometown receiver stays for four more years, with $61 million guaranteed, in the largest contract the club has given a non-quarterback.',
      titles: {
        herald: 'Admirals sign Kai Montrose to four-year, $96 million extension',
        gridiron: 'Sources: Admirals, WR Kai Montrose agree to $96M extension',
        bay9: 'Kai Montrose signs four-year contract extension with Admirals',
        admirals: 'Admirals extend wide receiver Kai Montrose',
        dockside: 'Pay day! Montrose inks monster extension',
        crowsnest: 'Kai Montrose agrees to extension, stays home in Harbor City',
      },
    },
    {
      hour: 0.45,
      picture: ['chart', 'gold'],
      summary:
        'At $24 million a year he ranks ninth among receivers, and he is younger than all eight above him.',
      titles: { tideline: 'Why the Kai Montrose extension already looks like a bargain' },
    },
    {
      hour: 3.5,
      picture: ['microphones', 'violet'],
      summary: 'His first call was to the grandmother whose porch faces the stadium.',
      titles: {
        bay9: 'Kai Montrose in tears over new deal: ‘This is home’',
        tribune: '‘This is home’: Kai Montrose in tears over his new deal',
      },
    },
    {
      hour: 15,
      picture: ['ball', 'sunset'],
      summary: 'The one-hander in the fog is only second.',
      titles: { crowsnest: 'Ranking the ten best catches of Kai Montrose’s career' },
    },
  ],
};
