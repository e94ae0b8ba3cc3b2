import { getLocales } from 'expo-localization';

export const listPhoneLanguages = () => getLocales().map(({ languageCode }) => languageCode);
