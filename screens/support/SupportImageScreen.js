import { FileViewerPage } from '../../components/FileViewerPage';

export function SupportImageScreen({ route }) {
  return <FileViewerPage title="Image" fileKey={route.params.id} fileName="Support image" />;
}
