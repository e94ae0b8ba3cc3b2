import Constants from 'expo-constants';

/** What app.config.js read at build time: projectId, apiKey, region, agencyName, timeZone and privacyUrl. */
export const settings = { ...Constants.expoConfig.extra.settings, version: Constants.expoConfig.version };
