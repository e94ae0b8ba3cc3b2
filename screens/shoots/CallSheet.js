import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { mapsLinkOf } from '../../src/device/maps';
import { useNow } from '../../src/hooks/useNow';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { showContact } from './callSheetText';
import { NoteLines } from './NoteLines';
import { PhotosCard } from './PhotosCard';
import { ScheduleCard } from './ScheduleCard';
import { useTicks } from './useTicks';

/** The cards under the call time. Staff see them with no `memberId`, and without the member's calendar parts. */
export function CallSheet({ shoot, memberId, calendarButton, calendarNotice }) {
  const navigation = useNavigation();
  const { openInApp } = useOpenLink();
  const isOver = shoot.closesAt <= useNow();
  const { location, directions, contactPhone } = shoot;
  const contact = showContact(shoot);
  return (
    <>
      {isOver && <PhotosCard shoot={shoot} />}
      <Row icon="location-outline" title={location}>
        <NoteLines note={directions} variant="hint" />
        {Boolean(contact) && (
          <Text variant="hint" selectable>
            On set: {contact}
          </Text>
        )}
      </Row>
      {!isOver && (
        <ButtonRow minWidth={108}>
          <Button compact icon="navigate-outline" label="Directions" onPress={() => openInApp(mapsLinkOf(location))} />
          {contactPhone && (
            <Button compact icon="call-outline" label="Call set" onPress={() => openInApp(`tel:${contactPhone}`)} />
          )}
          {calendarButton}
        </ButtonRow>
      )}
      {calendarNotice}
      <ScheduleCard shoot={shoot} memberId={memberId} />
      <NotesCard title="Preparation" shoot={shoot} field="prepNotes" hasTicks={Boolean(memberId)} />
      <NotesCard title="Costume" shoot={shoot} field="costumeNotes" hasTicks={Boolean(memberId)} />
      {!isOver && <PhotosCard shoot={shoot} />}
      <Row
        icon="briefcase-outline"
        title="Project"
        subtitle={shoot.projectTitle}
        onPress={() => navigation.navigate('Project', { id: shoot.projectId }, { pop: true })}
      />
    </>
  );
}

function NotesCard({ title, shoot, field, hasTicks }) {
  const ticks = useTicks(shoot, field);
  if (!shoot[field]) return null;
  return (
    <Card title={title} style={styles.notes}>
      <NoteLines note={shoot[field]} ticks={hasTicks ? ticks : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 2, paddingBottom: space.sm },
});
