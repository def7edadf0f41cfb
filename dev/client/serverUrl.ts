import Constants from 'expo-constants';

/** The API runs on the computer that serves the bundle. */
export function getDevServerUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
