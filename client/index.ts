import { Platform } from 'react-native';
import { createPorts } from './src/adapters/createPorts';
import { registerApp } from './src/registerApp';

function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
}

registerApp(createPorts(getServerUrl()));
