// The preset's stand-in still takes a callback. The real module gives a promise, shaped by platform.
import { NativeModules, Platform } from 'react-native';

const SIZE = Platform.select({ ios: [320, 240], android: { width: 320, height: 240 } });

Object.defineProperty(NativeModules, 'ImageLoader', { value: { getSize: async () => SIZE } });
