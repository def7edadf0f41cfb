/** Fields never hold a token, a code, a phone number or a position. An error goes in `error`. */
type LogMethod = (fields: Record<string, unknown>, message: string) => void;

export interface Logger {
  info: LogMethod;
  warn: LogMethod;
  error: LogMethod;
}
