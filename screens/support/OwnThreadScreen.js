import { threadSource } from '../../src/firebase/threads';
import { useLive } from '../../src/hooks/useLive';
import { ThreadPage } from './ThreadPage';

export function OwnThreadScreen({ route }) {
  const { id } = route.params;
  return <ThreadPage title="Support" threadId={id} live={useLive(threadSource(id))} memberName="You" />;
}
