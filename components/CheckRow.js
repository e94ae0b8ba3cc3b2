import { Icon } from './Icon';
import { Row } from './Row';

/** A row that is on or off. */
export function CheckRow({ isChecked, onChange, ...row }) {
  const box = (
    <Icon name={isChecked ? 'checkbox' : 'square-outline'} tone={row.disabled ? 'idle' : 'accent'} size={24} />
  );
  return <Row role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} trailing={box} {...row} />;
}
