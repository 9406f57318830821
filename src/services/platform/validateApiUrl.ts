/** Returns `apiUrl`, or throws when it is missing or would send a release's token unencrypted. */
export function validateApiUrl(
  apiUrl: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  if (isRelease && !apiUrl.toLowerCase().startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
  }
  return apiUrl;
}
