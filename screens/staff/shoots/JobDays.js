import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { SectionTitle } from '../../../components/SectionTitle';
import { t } from '../../../functions/shared/language.js';
import { DayRow } from '../../shoots/ShootRow';

/** The other `days` of a shoot's job, and the ways to add one. */
export function JobDays({ shoot, days }) {
  const navigation = useNavigation();
  // A fitting's page extends the work that it is for.
  const work = [...days, shoot].findLast(({ kind }) => kind !== 'fitting') ?? shoot;
  const alike = days.filter(({ kind }) => kind === work.kind);
  const add = (params) => () => navigation.navigate('EditShoot', params);
  return (
    <>
      <SectionTitle title={t('callSheet.jobDays')} />
      {days.map((day) => day.id !== shoot.id && <DayRow key={day.id} shoot={day} />)}
      <ButtonRow>
        <Button
          compact
          icon="add"
          label={t('booking.addFitting')}
          onPress={add({ fittingFor: (alike[0] ?? shoot).id })}
        />
        <Button
          compact
          icon="add"
          label={t('booking.addNextDay')}
          onPress={add({ copyOf: (alike.at(-1) ?? shoot).id })}
        />
      </ButtonRow>
    </>
  );
}
