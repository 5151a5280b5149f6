import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { admin, scratchFile } from '../../support/news/adminCommand';
import { rss } from '../../support/news/feeds';
import { testTeam } from '../../support/news/team';

vi.setConfig({ testTimeout: 60_000 });

const title = 'Herons sign Tavish Okonde';
const teamFile = () => scratchFile('team.json', JSON.stringify(testTeam()));

test('preview groups files and addresses, and reports a feed that fails', async () => {
  const now = '2026-10-13T12:00:00.000Z';
  const earlier = '2026-10-13T11:00:00.000Z';
  const file = scratchFile('a.xml', rss([{ title, link: 'https://a.example/1', date: earlier }]));
  const server = await listen((_request, response) =>
    response.end(rss([{ title, link: 'https://b.example/1' }])),
  );
  onTestFinished(server.close);

  const options = ['--team', teamFile(), '--now', now, '--json'];
  const { code, stdout } = await admin(['preview', ...options, file, server.origin, 'absent.xml']);

  const { sources, clusters } = JSON.parse(stdout);
  const [lead, other] = clusters[0].articleIds;
  const shared = { title, summary: '', imageUrl: null, clusterId: lead, topicIds: ['okonde'] };
  expect(code).toBe(0);
  expect(sources).toEqual([
    {
      input: file,
      error: null,
      articles: [{ ...shared, id: lead, url: 'https://a.example/1', publishedAt: earlier }],
    },
    {
      input: server.origin,
      error: null,
      articles: [{ ...shared, id: other, url: 'https://b.example/1', publishedAt: now }],
    },
    { input: 'absent.xml', error: expect.stringContaining('no such file'), articles: [] },
  ]);
  expect(clusters).toEqual([
    {
      id: lead,
      leadArticleId: lead,
      articleIds: [lead, other],
      topicIds: ['okonde'],
      breaking: false,
      storylineId: expect.any(String),
    },
  ]);
});

test('preview fails, with the reason, when every feed does', async () => {
  expect(await admin(['preview', scratchFile('page.html', '<html></html>')])).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('page.html failed. This is a web page, not a feed.'),
  });
});

test("import-roster puts an Excel file's players in a team file", async () => {
  const team = teamFile();
  const roster = scratchFile('roster.csv', '\ufeffName\r\nTavish Okonde\r\nAndrés Peñaluna\r\n');
  const { stdout } = await admin(['import-roster', roster, '--team', team], 'y\n');

  expect(stdout).toContain("- topic De'Vontre Haldersby (haldersby)\n+ topic Andrés Peñaluna");
  expect(JSON.parse(readFileSync(team, 'utf8'))).toEqual({
    ...testTeam(),
    topics: ['injuries', 'okonde', 'andres-penaluna'].map((id) => expect.objectContaining({ id })),
  });
});
