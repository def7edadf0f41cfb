export function useCaptureProtection(): void {
  // A page cannot block screenshots.
}
