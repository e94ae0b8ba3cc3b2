export const colors = {
  canvas: '#000000',
  surface: '#1B1B1B',
  raised: '#333333',
  divider: '#2A2A2A',
  scrim: '#000000B3',
  accent: '#D8A353',
  tint: '#4C330D',
  strong: '#FFFFFF',
  body: '#CCCCCC',
  hint: '#AAAAAA',
  idle: '#888888',
  success: '#4CAF50',
  danger: '#FF4D4D',
  info: '#4DA6FF',
  onBright: '#000000',
};

export const radius = { small: 8, medium: 10, large: 14, pill: 999 };
export const space = { xs: 5, sm: 10, md: 15, lg: 20, xl: 30 };
export const fontSize = { caption: 12, body: 14, large: 16, heading: 18, title: 22, display: 40 };

/* eslint-disable no-restricted-syntax -- the names of fonts */
export const SYSTEM_FONT = 'System';
export const BROWSER_FONTS = 'Roboto, system-ui, sans-serif';
/* eslint-enable no-restricted-syntax */

export const TOUCH_SIZE = 44;
export const MAX_PAGE_WIDTH = 640;

export const pressedLook = { opacity: 0.6 };
export const disabledLook = { opacity: 0.45 };
