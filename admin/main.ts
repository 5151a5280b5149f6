import { Command } from 'commander';

const commands: Command[] = [];

const program = new Command('admin').description("The operator's commands for Hashmark.");
for (const command of commands) program.addCommand(command.showHelpAfterError());

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
