import { PolaroidsScreen } from '../../screens/polaroids/PolaroidsScreen';
import { PolaroidViewerScreen } from '../../screens/polaroids/PolaroidViewerScreen';
import { EditSectionScreen } from '../../screens/profile/EditSectionScreen';
import { SetcardScreen } from '../../screens/setcard/SetcardScreen';
import { EditAgencyContactScreen } from '../../screens/staff/agency/EditAgencyContactScreen';
import { EditStaffNoteScreen } from '../../screens/staff/notes/EditStaffNoteScreen';
import { MemberFileScreen } from '../../screens/staff/roster/MemberFileScreen';
import { MemberSetcardScreen } from '../../screens/staff/setcard/MemberSetcardScreen';

export default {
  both: {
    EditSection: {
      path: 'profile/edit/:section(personal|contact|address|socials|work|guardian)',
      screen: () => EditSectionScreen,
    },
    Polaroids: { path: 'polaroids', screen: () => PolaroidsScreen },
    Polaroid: { path: 'polaroids/:slot(face|half|full|hairUp|side)', screen: () => PolaroidViewerScreen },
  },
  member: { Setcard: { path: 'setcard', screen: () => SetcardScreen } },
  staff: {
    MemberFile: { path: 'members/:id', screen: () => MemberFileScreen },
    Setcard: { path: 'members/:memberId/setcard', screen: () => MemberSetcardScreen },
    EditStaffNote: { path: 'members/:memberId/note', screen: () => EditStaffNoteScreen },
    EditAgencyContact: { path: 'agency/contact', screen: () => EditAgencyContactScreen },
  },
};
