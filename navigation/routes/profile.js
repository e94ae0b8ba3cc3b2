import { EditSectionScreen } from '../../screens/profile/EditSectionScreen';
import { MemberFileScreen } from '../../screens/staff/roster/MemberFileScreen';

export default {
  both: {
    EditSection: { path: 'profile/edit/:section(personal|contact|address|socials)', screen: () => EditSectionScreen },
  },
  staff: { MemberFile: { path: 'members/:id', screen: () => MemberFileScreen } },
};
