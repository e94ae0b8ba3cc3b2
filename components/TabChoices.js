/** One `Tab` for each of `options`, which maps a value to its label. */
export function TabChoices({ Tab, options, value, onChange }) {
  return Object.entries(options).map(([option, label]) => (
    <Tab
      key={option}
      role="tab"
      label={label}
      isOn={option === value}
      aria-selected={option === value}
      onPress={() => onChange(option)}
    />
  ));
}
