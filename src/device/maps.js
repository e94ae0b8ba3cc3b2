import { Platform } from 'react-native';

const SEARCH = Platform.select({ android: 'geo:0,0?q=', default: 'https://maps.apple.com/?q=' });

/** An address that opens `place` in the phone's own maps app. */
export const mapsLinkOf = (place) => SEARCH + encodeURIComponent(place);
