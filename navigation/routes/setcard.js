import { SetcardScreen } from '../../screens/setcard/SetcardScreen';
import { MemberSetcardScreen } from '../../screens/staff/setcard/MemberSetcardScreen';

export default {
  member: { Setcard: { path: 'setcard', screen: () => SetcardScreen } },
  staff: { Setcard: { path: 'members/:memberId/setcard', screen: () => MemberSetcardScreen } },
};
