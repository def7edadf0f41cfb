export interface TimeSource {
  getCurrentTime(): Date;
}
