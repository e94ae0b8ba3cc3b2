import { editMember } from './editMember.js';

export default { staffActions: { editMember } };
