import { Tag, TagRow } from './Tag';

/** Filters for a list that already sits under `Segments`, whose props it takes. */
export function Chips({ label, options, value, onChange }) {
  return (
    <TagRow role="tablist" aria-label={label}>
      {Object.entries(options).map(([option, name]) => (
        <Tag
          key={option}
          role="tab"
          label={name}
          isOn={option === value}
          aria-selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </TagRow>
  );
}
