import { controlLook } from './FieldFrame';

const look = { ...controlLook, colorScheme: 'dark', fontFamily: 'Roboto, system-ui, sans-serif' };

export function DayPicker({ label, day, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      max="2099-12-31"
      value={day}
      onChange={(event) => onChange(event.target.value)}
      style={look}
    />
  );
}
