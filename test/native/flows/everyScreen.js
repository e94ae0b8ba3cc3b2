import { getStateFromPath } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { AREAS, linkingOf } from '../../../navigation/areas';
import { tourOf } from '../../tour';
import { openApp, visit } from '../support/app';
import { backend } from '../support/backend';

const topRouteOf = ({ routes }) => (routes.at(-1).state ? topRouteOf(routes.at(-1).state) : routes.at(-1).name);

const routeOf = ({ role, path }) => topRouteOf(getStateFromPath(path, linkingOf(AREAS[role]).config));

function missedBy(stops, role) {
  const { Tabs, ...routes } = AREAS[role].routes;
  const toured = stops.map(routeOf);
  return Object.keys({ ...Tabs.tabs, ...routes }).filter((name) => !toured.includes(name));
}

/** The role's own stops, and the other role's for a screen that they share and the tour lists once. */
function stopsOf(role, tour) {
  const own = tour.filter((stop) => stop.role === role);
  const shared = missedBy(own, role);
  return [...own, ...tour.filter((stop) => shared.includes(routeOf(stop)))];
}

/** A browser shows text that is outside a Text; a phone does not. */
function strayTextIn({ type, children }) {
  if (/Text|TSpan/.test(type)) return [];
  return (children ?? []).flatMap((child) => (typeof child === 'string' ? child : strayTextIn(child)));
}

/** A field's label is hidden from a screen reader, which hears it as the field's name. */
const findFieldLabel = (words) =>
  screen.queryAllByText(words, { includeHiddenElements: true }).find(({ props }) => props['aria-hidden']);

test.each(['member', 'staff'])(
  'every %s screen renders its data with no warning',
  async (role) => {
    const sample = await backend.seedAgency();
    const stops = stopsOf(role, tourOf(sample));
    expect(missedBy(stops, role)).toEqual([]);

    await openApp(sample[role]);
    for (const stop of stops) {
      await visit(stop.path);
      await waitFor(() => findFieldLabel(stop.sees) ?? screen.getAllByText(stop.sees));
      expect([screen.toJSON()].flat().flatMap(strayTextIn)).toEqual([]);
      // Back to the root, or every query would also search all the earlier screens.
      await visit('');
    }
  },
  300 * 1000,
);
