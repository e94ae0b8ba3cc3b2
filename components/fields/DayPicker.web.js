import { currentLanguage } from '../../functions/shared/language.js';
import { BROWSER_FONTS } from '../theme';
import { controlLook } from './FieldFrame';

const look = { ...controlLook, colorScheme: 'dark', fontFamily: BROWSER_FONTS };

export function DayPicker({ label, day, onChange }) {
  return (
    <input
      type="date"
      lang={currentLanguage()}
      aria-label={label}
      max="2099-12-31"
      value={day}
      onChange={(event) => onChange(event.target.value)}
      style={look}
    />
  );
}
