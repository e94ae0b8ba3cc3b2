import { useState } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { FormPage, SubmitButton } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { useTapShield } from '../../../components/TapShield';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { KEY_MEASUREMENTS, MEASUREMENT_GROUPS } from '../../../functions/shared/measurements/catalogue.js';
import { useProfile } from '../../../src/hooks/useProfile';
import { PrivacyNote } from '../privacy';
import { useMeasurementEditor } from '../useMeasurementEditor';
import { MeasureReview } from './MeasureReview';
import { MeasureStep, WearerStep } from './MeasureStep';
import { StepBar } from './StepBar';

const EXTRAS = ['weightKg', ...MEASUREMENT_GROUPS.wardrobe];
/** The step that asks gender and birth date. Every other step is named for its measurement. */
const WEARER = 'wearer';

const fieldsOf = (step) => (step === WEARER ? ['gender', 'birthDate'] : [step]);

export function MeasureMeScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <LoadedPage title={t('measurements.steps.title')} live={profile}>
      {() => <Steps profile={profile} />}
    </LoadedPage>
  );
}

function Steps({ profile }) {
  const shieldTaps = useTapShield();
  const [asksWearer] = useState(!profile.data.gender && !profile.data.sizeChart);
  const [hasExtras, setHasExtras] = useState(false);
  const [place, setPlace] = useState(0);
  const [isRevising, setIsRevising] = useState(false);
  // What each field held when Next last accepted it.
  const [taken, setTaken] = useState({});
  const editor = useMeasurementEditor(profile, { checked: Object.keys(taken) });
  const { form, scrollRef } = editor;

  const fields = [...KEY_MEASUREMENTS, ...EXTRAS.filter((extra) => hasExtras && editor.isAsked(extra))];
  const steps = asksWearer ? [WEARER, ...fields] : fields;
  // Past the last step is the review.
  const step = steps[place];

  function goTo(nextPlace, { fromReview = false } = {}) {
    shieldTaps();
    setPlace(nextPlace);
    setIsRevising(fromReview);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }
  const revise = (field) => goTo(steps.indexOf(field), { fromReview: true });
  const moveOn = () => goTo(isRevising ? steps.length : place + 1);

  async function accept() {
    if (step === WEARER ? !(await form.trigger(fieldsOf(step))) : editor.raiseProblem([step])) return;
    setTaken({ ...taken, ...Object.fromEntries(fieldsOf(step).map((field) => [field, form.getValues(field)])) });
    moveOn();
  }

  function skip() {
    for (const field of fieldsOf(step)) {
      if (field in taken) form.setValue(field, taken[field], { shouldDirty: true });
      else form.resetField(field);
    }
    editor.setAttention({});
    moveOn();
  }

  function addExtras() {
    setHasExtras(true);
    goTo(steps.length);
  }

  function save() {
    // A later value can cast doubt on an earlier one.
    const doubtful = editor.raiseProblem(fields);
    if (doubtful) revise(doubtful);
    else editor.submit();
  }

  const footer = step ? (
    <ButtonRow>
      <Button label={t('measurements.steps.skip')} onPress={skip} />
      <Button variant="primary" label={t('measurements.steps.next')} onPress={accept} />
    </ButtonRow>
  ) : (
    <SubmitButton
      editor={{ ...editor, submit: save }}
      label={t('common.save')}
      disabled={!editor.hasChanges && !editor.confirmsSizes}
    />
  );

  return (
    <FormPage title={t('measurements.steps.title')} editor={editor} footer={footer} scrollRef={scrollRef}>
      {!profile.isOwn && <Text variant="heading">{profile.data.fullName}</Text>}
      <StepBar place={place} steps={steps} onBack={() => goTo(place - 1)} />
      {step === WEARER && <WearerStep />}
      {fields.includes(step) && <MeasureStep key={step} editor={editor} field={step} onDone={accept} />}
      {!step && (
        <MeasureReview {...{ editor, fields, taken }} onRevise={revise} onAddExtras={hasExtras ? null : addExtras} />
      )}
      <PrivacyNote isOwn={profile.isOwn} />
    </FormPage>
  );
}
