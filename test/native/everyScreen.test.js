import { getStateFromPath } from '@react-navigation/native';
import { AREAS, linkingOf } from '../../navigation/areas';
import { tourOf } from '../tour';
import { openApp, sees, visit } from './support/app';
import { backend } from './support/backend';

const topRouteOf = ({ routes }) => (routes.at(-1).state ? topRouteOf(routes.at(-1).state) : routes.at(-1).name);

test.each(['member', 'staff'])(
  'every %s screen renders its data with no warning',
  async (role) => {
    const sample = await backend.seedAgency();
    const stops = tourOf(sample).filter((stop) => stop.role === role);

    const { Tabs, ...routes } = AREAS[role].routes;
    const toured = stops.map(({ path }) => topRouteOf(getStateFromPath(path, linkingOf(AREAS[role]).config)));
    expect(Object.keys({ ...Tabs.tabs, ...routes }).filter((name) => !toured.includes(name))).toEqual([]);

    await openApp(sample[role]);
    for (const stop of stops) {
      await visit(stop.path);
      await sees(stop.sees);
    }
  },
  300 * 1000,
);
