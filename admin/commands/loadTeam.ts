import { CATALOGUE_PATH, type Catalogue } from '@domain/news/catalogue';
import { catalogueAfter } from '@domain/news/teamFile';
import { createProjectCommand, runWithProject, type ProjectOptions } from '../project';
import { describeChanges } from '../team/describeChanges';
import { loadTeam } from '../team/loadTeam';
import { readTeamFile } from '../team/teamFile';

export const loadTeamCommand = createProjectCommand('load-team')
  .summary("store a team's sources, topics and channels")
  .description(
    'Shows what a team file would change in a project, then stores it. It is safe to repeat. ' +
      'Sources and topics that the file no longer lists are switched off, and follows are kept.',
  )
  .argument('<file>', 'a team file, such as teams/commanders.json')
  .action(async (path: string, options: ProjectOptions) => {
    const teamFile = await readTeamFile(path);
    await runWithProject(options, async ({ db, confirm }) => {
      const stored = (await db.doc(CATALOGUE_PATH).get()).data() as Catalogue | undefined;
      const changes = describeChanges(stored, catalogueAfter(stored, teamFile));
      if (changes.length === 0) {
        console.log('Nothing to change.');
        return;
      }
      console.log(changes.join('\n'));
      await confirm(`Load ${teamFile.team.name}?`);
      await loadTeam(db, teamFile);
      console.log('Loaded. The next poll will use it.');
    });
  });
