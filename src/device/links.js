import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/** An https page, in the in-app browser. */
export const openWebPage = (url) => WebBrowser.openBrowserAsync(url);

/** An address that another app may claim: a social profile, a map, `tel:` or `mailto:`. */
export const openInApp = (url) => Linking.openURL(url);
