import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';

/** Runs a command in the project's root with its output shown, and returns whether it succeeded. */
export async function runCommand(command: string, cliArguments: string[], environment = {}) {
  const child = spawn(command, cliArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  // A command that starts while this process handles Ctrl-C has not received the signal.
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}
