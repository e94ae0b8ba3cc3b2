import { DeleteAccountScreen } from '../../screens/deletion/DeleteAccountScreen';
import { DownloadDataScreen } from '../../screens/deletion/DownloadDataScreen';
import { CompleteDeletionScreen, EraseAccountScreen } from '../../screens/staff/deletion/CompleteDeletionScreen';
import { DeletionRequestScreen } from '../../screens/staff/deletion/DeletionRequestScreen';
import { RejectDeletionScreen } from '../../screens/staff/deletion/RejectDeletionScreen';

export default {
  both: {
    DeleteAccount: { path: 'settings/delete-account', screen: () => DeleteAccountScreen },
    DownloadData: { path: 'download-data', screen: () => DownloadDataScreen },
  },
  staff: {
    EraseAccount: { path: 'members/:memberId/erase', screen: () => EraseAccountScreen },
    DeletionRequest: { path: 'deletions/:id', screen: () => DeletionRequestScreen },
    CompleteDeletion: { path: 'deletions/:id/complete', screen: () => CompleteDeletionScreen },
    RejectDeletion: { path: 'deletions/:id/reject', screen: () => RejectDeletionScreen },
  },
};
