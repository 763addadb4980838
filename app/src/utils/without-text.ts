const STACK_FRAME = /^\s*at .+:\d+:\d+\)?$/;

/** An error's kind and place. Its message is dropped, since it may quote a record. */
export function withoutText(error: unknown) {
  const known = error instanceof Error;
  const bare = new Error(known ? error.name : 'Error');
  const trace = known ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = trace.split('\n').filter((line) => STACK_FRAME.test(line));
  bare.stack = [bare.message, ...frames].join('\n');
  return bare;
}
