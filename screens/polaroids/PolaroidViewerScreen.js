import { FileViewerPage } from '../../components/FileViewerPage';
import { LoadedPage } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { useProfile } from '../../src/hooks/useProfile';
import { joinFacts } from '../../utils/words';
import { describeDate } from './dating';

export function PolaroidViewerScreen({ route }) {
  const { memberId, slot } = route.params;
  const { data: member, ...read } = useProfile(memberId);
  const title = POLAROID_SLOTS[slot];
  return (
    <LoadedPage title={title} live={{ ...read, data: member && (member.polaroids?.[slot] ?? null) }}>
      {(polaroid) => (
        <FileViewerPage title={title} fileKey={polaroid.key} fileName={`${member.fullName} - ${title}`}>
          <Text centered>{joinFacts(member.fullName, describeDate(polaroid))}</Text>
        </FileViewerPage>
      )}
    </LoadedPage>
  );
}
