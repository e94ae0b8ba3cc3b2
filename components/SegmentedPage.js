import { useRouteChoice } from '../src/hooks/useRouteChoice';
import { Page } from './Page';
import { Segments } from './Segments';

/**
 * A page of several lists. `parts` maps a key to `{ label, List, action? }`.
 * The chosen key is the route's `part` parameter, so a link can open any of them.
 */
export function SegmentedPage({ title, parts, listProps }) {
  const [chosen, choose] = useRouteChoice('part', parts);
  const { List, action } = parts[chosen];
  const labels = Object.fromEntries(Object.entries(parts).map(([key, { label }]) => [key, label]));
  return (
    <Page title={title} action={action} scrolls={false}>
      <Segments label={title} options={labels} value={chosen} onChange={choose} />
      <List key={chosen} {...listProps} />
    </Page>
  );
}
