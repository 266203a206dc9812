import Constants from 'expo-constants';

/** The server address that the build was made with. Throws unless it is HTTPS. */
export function readServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string' || !serverUrl.startsWith('https://')) {
    throw new Error(`LINDEN_SERVER_URL must be an https:// address at build time; it was "${String(serverUrl)}".`);
  }
  return serverUrl.replace(/\/$/, '');
}
