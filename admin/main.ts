import { Command } from 'commander';
import { importRosterCommand } from './commands/importRoster';
import { loadTeamCommand } from './commands/loadTeam';
import { moderatorCommands } from './commands/moderators';
import { previewCommand } from './commands/preview';
import { scoreGroupingCommand } from './commands/scoreGrouping';

const commands = [
  previewCommand,
  importRosterCommand,
  loadTeamCommand,
  ...moderatorCommands,
  scoreGroupingCommand,
];

const program = new Command('admin').description("The operator's commands for Hashmark.");
for (const command of commands) program.addCommand(command);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
