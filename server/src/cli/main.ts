import { AppError, OperatorError } from '../platform/index.ts';
import { createProgram } from './program.ts';

const words = process.argv.slice(2);

try {
  await createProgram(process.env, console.log).parseAsync(
    words.length > 0 ? words : ['serve'],
    { from: 'user' },
  );
} catch (error) {
  // A system error's message is enough: a port in use, a folder not writable.
  const explained =
    error instanceof OperatorError ||
    error instanceof AppError ||
    (error instanceof Error && 'syscall' in error);
  console.error(explained ? error.message : error);
  process.exit(1);
}
