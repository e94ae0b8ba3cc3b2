import Constants from 'expo-constants';

export const appAddress = () => Constants.expoConfig.hostUri;
