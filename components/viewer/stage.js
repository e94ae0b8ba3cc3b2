import { colors, space } from '../theme';

/** A file takes the whole width, past the page's margins. */
export const stageLook = { flex: 1, marginHorizontal: -space.lg, overflow: 'hidden', backgroundColor: colors.canvas };

export const MAX_ZOOM = 5;
