// expo-localization would first load each language's number formats, which holds up the start.
export const listPhoneLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
