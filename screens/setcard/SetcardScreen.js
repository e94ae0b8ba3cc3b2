import { EmptyState } from '../../components/EmptyState';
import { FileViewerPage } from '../../components/FileViewerPage';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';

export function SetcardScreen() {
  const { member } = useSession();
  return <SetcardPage member={member} emptyMessage={t('files.setcard.noneForMember')} />;
}

export function SetcardPage({ member, emptyMessage, footer, children }) {
  const title = t('files.setcard.title');
  if (!member.setcardKey) {
    return (
      <Page title={title} footer={footer}>
        <EmptyState icon="id-card-outline" title={t('files.setcard.none')} message={emptyMessage} />
      </Page>
    );
  }
  const fileName = t('files.setcard.fileName', { name: member.fullName });
  return (
    <FileViewerPage title={title} fileKey={member.setcardKey} fileName={fileName} footer={footer}>
      {children}
    </FileViewerPage>
  );
}
