import { FileViewerPage } from '../../components/FileViewerPage';
import { LoadedPage } from '../../components/Loaded';
import { contractSource } from '../../src/firebase/contracts';
import { useLive } from '../../src/hooks/useLive';

export function ContractDocumentScreen({ route }) {
  return (
    <LoadedPage title="Document" live={useLive(contractSource(route.params.id))}>
      {({ title, documentKey }) => <FileViewerPage title={title} fileKey={documentKey} fileName={title} />}
    </LoadedPage>
  );
}
