import { EmptyState } from '../../components/EmptyState';
import { FileViewerPage } from '../../components/FileViewerPage';
import { Page } from '../../components/Page';

export function SetcardPage({ member, emptyMessage, footer, children }) {
  if (!member.setcardKey) {
    return (
      <Page title="Setcard" footer={footer}>
        <EmptyState icon="id-card-outline" title="No setcard yet" message={emptyMessage} />
      </Page>
    );
  }
  return (
    <FileViewerPage title="Setcard" fileKey={member.setcardKey} fileName={`${member.fullName} setcard`} footer={footer}>
      {children}
    </FileViewerPage>
  );
}
