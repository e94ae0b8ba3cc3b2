import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { GENDERS } from '../../functions/shared/member.js';
import { showPhone } from '../../functions/shared/phone.js';
import { PLATFORM_NAMES, profileLinkOf } from '../../functions/shared/socials.js';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { showDay } from '../../utils/dates';

/** A profile as its member sees it, or as staff do when `memberId` is given. */
export function ProfileSections({ member, memberId }) {
  const navigation = useNavigation();
  const { openInApp } = useOpenLink();
  const { phone, email, address, socials } = member;

  const edit = (section) => () => navigation.navigate('EditSection', { section, memberId });
  const title = (section, words) => (
    <SectionTitle
      title={words}
      action={{ icon: 'create-outline', label: `Edit ${words.toLowerCase()}`, onPress: edit(section) }}
    />
  );
  const gap = (section, words) => <Row icon="add-circle-outline" title={words} onPress={edit(section)} />;
  const forStaff = (url) => (memberId ? () => openInApp(url) : undefined);
  const [street, town] = [
    address.line,
    [address.postcode, address.district, address.city].filter(Boolean).join(' '),
  ].filter(Boolean);

  return (
    <>
      {title('contact', 'Contact')}
      {phone ? (
        <Row icon="call-outline" title={showPhone(phone)} onPress={forStaff(`tel:${phone}`)} />
      ) : (
        gap('contact', 'Add a phone number')
      )}
      <Row icon="mail-outline" title={email} onPress={forStaff(`mailto:${encodeURI(email)}`)} />

      {title('socials', 'Social accounts')}
      {socials.length === 0 && gap('socials', 'Add a social account')}
      {socials.map((social) => (
        <Row
          key={profileLinkOf(social)}
          role="link"
          aria-label={`@${social.handle} on ${PLATFORM_NAMES[social.platform]}`}
          icon={`logo-${social.platform}`}
          title={`@${social.handle}`}
          trailing={<Icon name="open-outline" tone="hint" size={18} />}
          onPress={() => openInApp(profileLinkOf(social))}
        />
      ))}

      {title('personal', 'Personal details')}
      <Card>
        <Detail label="Name" value={member.fullName} />
        <Detail label="Birth date" value={member.birthDate ? showDay(member.birthDate, { year: true }) : 'Not set'} />
        <Detail label="Gender" value={GENDERS[member.gender] ?? 'Not set'} />
      </Card>

      {title('address', 'Address')}
      {street ? <Row icon="home-outline" title={street} subtitle={town} /> : gap('address', 'Add an address')}
    </>
  );
}
