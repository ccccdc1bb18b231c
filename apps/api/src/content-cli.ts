import { printError } from './cli/output';
import { createProgram } from './cli/program';

try {
  await createProgram().parseAsync();
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
