import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoteLines } from '../../components/NoteLines';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { showPhone } from '../../functions/shared/phone.js';
import { showOnSetContact } from '../../functions/shared/shoots/timeline.js';
import { mapsLinkOf } from '../../src/device/maps';
import { useOpenLink } from '../../src/hooks/handOver';
import { useNow } from '../../src/hooks/useNow';
import { CardTop } from './CallHeadline';
import { PhotosCard } from './PhotosCard';
import { RingButton, useAgencyPhone } from './ringing';
import { ScheduleCard } from './ScheduleCard';
import { useTicks } from './useTicks';

const keepNumberWhole = (text) => text.replace(/(\d) (?=\d)/g, '$1\u00a0');

/**
 * The cards under the call time, with the fields in `news` marked. Staff see them with no `memberId`, and with their
 * `photoAction`. `children` come after all that is about this day.
 */
export function CallSheet({ shoot, memberId, news = [], calendarButton, calendarNotice, photoAction, children }) {
  const navigation = useNavigation();
  const { openInApp } = useOpenLink();
  const isOver = shoot.closesAt <= useNow();
  const agencyPhone = useAgencyPhone(Boolean(memberId));
  const { location, directions, contactPhone } = shoot;
  const contacts = [showOnSetContact(shoot), agencyPhone && t('callSheet.agency', { phone: showPhone(agencyPhone) })];
  const markOf = (field) => news.includes(field) && { label: t('callSheet.badge.updated') };
  const photos = <PhotosCard shoot={shoot} news={news} action={photoAction} />;
  return (
    <>
      {isOver && photos}
      <Row icon="location-outline" title={location || t('callSheet.noPlace')} badge={markOf('directions')}>
        <NoteLines note={directions} variant="hint" />
        {contacts.filter(Boolean).map((contact) => (
          <Text key={contact} variant="hint" selectable>
            {keepNumberWhole(contact)}
          </Text>
        ))}
      </Row>
      {!isOver && (
        <ButtonRow minWidth={130}>
          {Boolean(location) && (
            <Button
              compact
              icon="navigate-outline"
              label={t('callSheet.directions')}
              onPress={() => openInApp(mapsLinkOf(location))}
            />
          )}
          {calendarButton}
          {contactPhone && <RingButton label={t('callSheet.ringSet')} phone={contactPhone} />}
          {agencyPhone && <RingButton label={t('callSheet.ringAgency')} phone={agencyPhone} />}
        </ButtonRow>
      )}
      {calendarNotice}
      <ScheduleCard shoot={shoot} memberId={memberId} />
      {['prepNotes', 'costumeNotes'].map((field) => (
        <NotesCard key={field} shoot={shoot} field={field} mark={markOf(field)} hasTicks={Boolean(memberId)} />
      ))}
      {!isOver && photos}
      {children}
      <Row
        icon="briefcase-outline"
        title={t('projects.title')}
        subtitle={shoot.projectTitle}
        onPress={() => navigation.navigate('Project', { id: shoot.projectId }, { pop: true })}
      />
    </>
  );
}

function NotesCard({ shoot, field, mark, hasTicks }) {
  const ticks = useTicks(shoot, field);
  if (!shoot[field]) return null;
  return (
    <Card style={styles.notes}>
      <CardTop heading={t(`shoots.field.${field}`)} badge={mark} />
      <NoteLines note={shoot[field]} ticks={hasTicks ? ticks : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 2, paddingBottom: space.sm },
});
