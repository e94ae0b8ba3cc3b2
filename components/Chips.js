import { TabChoices } from './Segments';
import { Tag, TagRow } from './Tag';

/** Filters for a list that already sits under `Segments`, whose props it takes. */
export function Chips({ label, ...choices }) {
  return (
    <TagRow role="tablist" aria-label={label}>
      <TabChoices Tab={Tag} {...choices} />
    </TagRow>
  );
}
