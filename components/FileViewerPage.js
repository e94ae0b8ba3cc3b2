import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../contexts/ConnectionContext';
import { useToast } from '../contexts/ToastContext';
import { PDF_TYPE } from '../functions/shared/files.js';
import { t } from '../functions/shared/language.js';
import { shareFile } from '../src/device/share';
import { useMediaFile } from '../src/hooks/useMediaFile';
import { EmptyState } from './EmptyState';
import { Loaded, Spinner } from './Loaded';
import { Page } from './Page';
import { ImageView } from './viewer/ImageView';
import { PdfView } from './viewer/PdfView';

/** A stored image or PDF on a page of its own. It is shared as `fileName`; `children` go above it. */
export function FileViewerPage({ title, fileKey, fileName, footer, children }) {
  const file = useMediaFile(fileKey);
  const showToast = useToast();
  const navigation = useNavigation();
  // From iOS 26 a swipe anywhere goes back, and dragging a zoomed page is such a swipe.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  const share = () =>
    shareFile({ ...file.data, name: fileName }).catch(() => showToast(t('files.shareFailed'), { tone: 'danger' }));
  const action = file.data && { icon: 'share-outline', label: t('common.share'), onPress: share };

  return (
    <Page title={title} action={action} footer={footer} scrolls={false}>
      {children}
      <FileView key={fileKey} file={file} label={title} />
    </Page>
  );
}

function FileView({ file, label }) {
  const isOffline = useIsOffline();
  const [isUnreadable, setIsUnreadable] = useState(false);

  // Offline, a failed download only means that the file was never saved.
  if (file.error) return <Loaded live={{ ...file, error: !isOffline }} />;
  if (file.data === null) return <Loaded live={file} />;
  if (!file.data) return <Spinner />;
  if (isUnreadable) {
    return <EmptyState icon="alert-circle-outline" title={t('files.cannotShow')} message={t('files.cannotShowHint')} />;
  }
  const Viewer = file.data.type === PDF_TYPE ? PdfView : ImageView;
  return <Viewer uri={file.data.uri} label={label} onError={() => setIsUnreadable(true)} />;
}
