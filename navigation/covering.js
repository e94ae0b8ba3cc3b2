/** A phone covers a screen by itself. */
export const covering = { presentation: 'card', screenLayout: undefined };
