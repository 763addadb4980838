/** A fault in the file itself, so trying again cannot help. The message is written for the clinician. */
export class UnreadableFile extends Error {
  override name = 'UnreadableFile';

  constructor(
    readonly fault: 'too_large' | 'unsupported_type' | 'damaged',
    message: string,
  ) {
    super(message);
  }

  /** Errors lose their class on the way from a child process, but keep their name. */
  static override [Symbol.hasInstance](error: unknown) {
    return error instanceof Error && error.name === 'UnreadableFile';
  }
}
