/** Validates the API address. metro.config.js runs this at build time, and the app again at launch. */
const API_URL_PATTERN = /^(https?):\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

export function parseApiBaseUrl(value: string | undefined, isRelease: boolean): string {
  const url = value?.trim() ?? '';
  const scheme = API_URL_PATTERN.exec(url)?.[1]?.toLowerCase();
  if (!scheme) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be a URL such as https://api.example.com, but is "${url}"`,
    );
  }
  if (isRelease && scheme !== 'https') {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is "${url}"`);
  }
  return url.replace(/\/+$/, '');
}
