import Config from 'react-native-config';

export interface BuildConfig {
  serverUrl: string;
  hasGoogleMapsKey: boolean;
}

/** Reads the values that the native build took from `.env.phone`. Phone entry points only. */
export function readBuildConfig(): BuildConfig {
  if (!Config.SERVER_URL) {
    throw new Error('SERVER_URL is not set. Set it in .env.phone and rebuild.');
  }
  return {
    serverUrl: Config.SERVER_URL.replace(/\/$/, ''),
    hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}
