import { Fragment } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { Detail } from './Detail';
import { Text } from './Text';

/** What a colleague saved while this editor was open. */
export function MergeCard({ noun, labels, showField, theirs, taken, disputed, takeTheirs }) {
  const renderTheirs = (field) => (
    <Detail key={field} label={labels[field]} value={showField(theirs, field) || 'Emptied'} />
  );
  return (
    <Card outlined title={`Someone else saved this ${noun} first`}>
      {disputed.length > 0 && <Text>You both changed these. The form keeps yours, and theirs was:</Text>}
      {disputed.map((field) => (
        <Fragment key={field}>
          {renderTheirs(field)}
          <Button
            compact
            label="Use theirs"
            spokenLabel={`Use theirs: ${labels[field]}`}
            onPress={() => takeTheirs(field)}
          />
        </Fragment>
      ))}
      {taken.length > 0 && <Text>These changes of theirs are now in your form:</Text>}
      {taken.map(renderTheirs)}
      {taken.length + disputed.length === 0 && <Text>Your form already agrees with it.</Text>}
    </Card>
  );
}
