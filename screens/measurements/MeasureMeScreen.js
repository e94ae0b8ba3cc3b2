import { useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { FormPage, SubmitButton } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Text } from '../../components/Text';
import {
  isAskedOf,
  KEY_MEASUREMENTS,
  MEASUREMENT_FIELDS,
  MEASUREMENTS,
} from '../../functions/shared/measurements/catalogue.js';
import { useProfile } from '../../src/hooks/useProfile';
import { MeasureReview } from './MeasureReview';
import { MeasureStep } from './MeasureStep';
import { PrivacyNote } from './PrivacyNote';
import { StepBar } from './StepBar';
import { useMeasurementEditor } from './useMeasurementEditor';

const EXTRAS = MEASUREMENT_FIELDS.filter((field) => MEASUREMENTS[field].help && !KEY_MEASUREMENTS.includes(field));

export function MeasureMeScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <LoadedPage title="Measure" live={profile}>
      {() => <Steps profile={profile} />}
    </LoadedPage>
  );
}

function Steps({ profile }) {
  const [steps, setSteps] = useState(KEY_MEASUREMENTS);
  const [place, setPlace] = useState(0);
  const [isRevising, setIsRevising] = useState(false);
  const [checked, setChecked] = useState([]);
  const editor = useMeasurementEditor(profile, { checked });
  const { scrollRef } = editor;
  // Past the last step is the review.
  const field = steps[place];

  function goTo(nextPlace, { fromReview = false } = {}) {
    setPlace(nextPlace);
    setIsRevising(fromReview);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }
  const revise = (step) => goTo(steps.indexOf(step), { fromReview: true });
  const moveOn = () => goTo(isRevising ? steps.length : place + 1);

  function confirm() {
    if (editor.raiseProblem([field])) return;
    setChecked([...checked, field]);
    moveOn();
  }

  function skip() {
    editor.form.resetField(field);
    editor.setAttention({});
    setChecked(checked.filter((other) => other !== field));
    moveOn();
  }

  function addExtras() {
    setSteps([...steps, ...EXTRAS.filter((extra) => isAskedOf(profile.data, extra))]);
    goTo(steps.length);
  }

  function save() {
    // A later value can cast doubt on an earlier one.
    const doubtful = editor.raiseProblem(steps);
    if (doubtful) revise(doubtful);
    else editor.submit();
  }

  const footer = field ? (
    <ButtonRow>
      <Button label="Skip" onPress={skip} />
      <Button variant="primary" label="Next" onPress={confirm} />
    </ButtonRow>
  ) : (
    <SubmitButton
      editor={{ ...editor, submit: save }}
      label="Save"
      disabled={!editor.hasChanges && checked.every((step) => profile.data[step] == null)}
    />
  );

  return (
    <FormPage title="Measure" editor={editor} footer={footer} scrollRef={scrollRef}>
      {!profile.isOwn && <Text variant="heading">{profile.data.fullName}</Text>}
      <StepBar place={place} steps={steps} onBack={() => goTo(place - 1)} />
      {field ? (
        <MeasureStep key={field} editor={editor} field={field} onDone={confirm} />
      ) : (
        <MeasureReview
          {...{ editor, steps, checked }}
          onRevise={revise}
          onAddExtras={steps === KEY_MEASUREMENTS ? addExtras : null}
        />
      )}
      <PrivacyNote isOwn={profile.isOwn} />
    </FormPage>
  );
}
