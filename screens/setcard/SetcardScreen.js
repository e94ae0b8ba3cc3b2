import { useSession } from '../../contexts/SessionContext';
import { SetcardPage } from './SetcardPage';

export function SetcardScreen() {
  const { member } = useSession();
  return <SetcardPage member={member} emptyMessage="Your setcard will appear once the agency uploads it." />;
}
