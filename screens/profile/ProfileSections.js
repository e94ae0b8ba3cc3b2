import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../contexts/SessionContext';
import { isMinor } from '../../functions/shared/days.js';
import { labelOf, t } from '../../functions/shared/language.js';
import { GENDERS } from '../../functions/shared/member.js';
import { showPhone } from '../../functions/shared/phone.js';
import { isKnownPlatform, PLATFORM_NAMES, profileLinkOf } from '../../functions/shared/socials.js';
import { labelsFor, WORK_LISTS } from '../../functions/shared/talents.js';
import { useOpenLink } from '../../src/hooks/handOver';
import { localDay, showDay } from '../../utils/dates';

/** A profile as its member sees it, or as staff do when `memberId` is given. */
export function ProfileSections({ member, memberId }) {
  const navigation = useNavigation();
  // After the 18th birthday a guardian shows until it is removed.
  const hasGuardian = isMinor(member, localDay()) || Boolean(member.guardian);
  const bodies = {
    ...(hasGuardian && { guardian: Guardian }),
    contact: Contact,
    ...(member.role === 'member' && { work: Work }),
    socials: Socials,
    personal: Personal,
    address: Address,
  };

  return Object.entries(bodies).map(([section, Body]) => {
    const onPress = () => navigation.navigate('EditSection', { section, memberId });
    const edit = { icon: 'create-outline', label: t(`profile.edit.${section}`), onPress };
    const renderGap = () => <Row icon="add-circle-outline" title={t(`profile.add.${section}`)} onPress={onPress} />;
    return (
      <Fragment key={section}>
        <SectionTitle title={t(`profile.section.${section}`)} action={edit} />
        <Body member={member} renderGap={renderGap} />
      </Fragment>
    );
  });
}

/** Staff can call or write from these. */
function ReachRows({ phone, email }) {
  const { isStaff } = useSession();
  const { openInApp } = useOpenLink();
  const opening = (url) => (isStaff ? () => openInApp(url) : undefined);
  return (
    <>
      {Boolean(phone) && <Row icon="call-outline" title={showPhone(phone)} onPress={opening(`tel:${phone}`)} />}
      {Boolean(email) && <Row icon="mail-outline" title={email} onPress={opening(`mailto:${encodeURI(email)}`)} />}
    </>
  );
}

function LinkRow({ url, ...row }) {
  const { openInApp } = useOpenLink();
  return (
    <Row
      role="link"
      trailing={<Icon name="open-outline" tone="hint" size={18} />}
      onPress={() => openInApp(url)}
      {...row}
    />
  );
}

function Guardian({ member: { guardian }, renderGap }) {
  if (!guardian) return renderGap();
  return (
    <>
      {Boolean(guardian.name) && <Row icon="people-outline" title={guardian.name} />}
      <ReachRows {...guardian} />
    </>
  );
}

function Contact({ member: { phone, email }, renderGap }) {
  return (
    <>
      {!phone && renderGap()}
      <ReachRows phone={phone} email={email} />
    </>
  );
}

function Work({ member, renderGap }) {
  const lists = Object.entries(WORK_LISTS)
    .map(([field, labels]) => ({
      label: t(`profile.field.${field}`),
      value: labelsFor(labels, member[field]).join(', '),
    }))
    .filter(({ value }) => value);
  return (
    <>
      {lists.length === 0 ? (
        renderGap()
      ) : (
        <Card>
          {lists.map((list) => (
            <Detail key={list.label} {...list} />
          ))}
        </Card>
      )}
      {Boolean(member.showreelUrl) && (
        <LinkRow icon="film-outline" title={t('profile.showreel')} url={member.showreelUrl} />
      )}
    </>
  );
}

function Socials({ member: { socials }, renderGap }) {
  if (socials.length === 0) return renderGap();
  return socials.map(({ platform, handle }, place) =>
    isKnownPlatform(platform) ? (
      <LinkRow
        key={place}
        aria-label={t('profile.handleOn', { handle, platform: PLATFORM_NAMES[platform] })}
        icon={`logo-${platform}`}
        title={`@${handle}`}
        url={profileLinkOf({ platform, handle })}
      />
    ) : (
      <Row key={place} icon="globe-outline" title={`@${handle}`} subtitle={platform} />
    ),
  );
}

function Personal({ member: { fullName, birthDate, gender } }) {
  return (
    <Card>
      <Detail label={t('profile.field.name')} value={fullName} />
      <Detail
        label={t('profile.field.birthDate')}
        value={birthDate ? showDay(birthDate, { year: true }) : t('profile.notSet')}
      />
      <Detail label={t('profile.field.gender')} value={gender ? labelOf(GENDERS, gender) : t('profile.notSet')} />
    </Card>
  );
}

function Address({ member: { address }, renderGap }) {
  const town = [address.postcode, address.district, address.city].filter(Boolean).join(' ');
  const [title, subtitle] = [address.line, town].filter(Boolean);
  return title ? <Row icon="home-outline" title={title} subtitle={subtitle} /> : renderGap();
}
