/** `npm run dev` sets the port. The export that tests use is served by the API itself. */
export function getDevServerUrl(): string {
  const url = new URL(window.location.origin);
  url.port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? url.port;
  return url.origin;
}
