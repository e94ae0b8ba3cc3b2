import { Avatar } from '../../components/Avatar';

export function ProfilePhoto({ member }) {
  return <Avatar member={member} />;
}
