import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { labelsOf } from '../../../functions/shared/language.js';

export const SHEET_TITLES = labelsOf('sheets.title', ['call', 'sizes']);

export function SheetButtons({ shoot }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {Object.entries(SHEET_TITLES).map(([sheet, label]) => (
        <Button
          key={sheet}
          compact
          label={label}
          onPress={() => navigation.navigate('ShareSheet', { id: shoot.id, sheet })}
        />
      ))}
    </ButtonRow>
  );
}
