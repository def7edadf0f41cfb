/** A problem that whoever starts a program can fix. It is printed without a stack trace. */
export class StartupError extends Error {}
