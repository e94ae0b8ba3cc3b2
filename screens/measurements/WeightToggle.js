import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';

/** Weight is never on screen until it is asked for. */
export function WeightToggle({ isShown, onChange }) {
  return (
    <Row
      title={isShown ? 'Hide weight' : 'Show weight'}
      trailing={<Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} size={20} />}
      onPress={() => onChange(!isShown)}
    />
  );
}
