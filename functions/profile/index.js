import { editMember } from './editMember.js';
import { saveAgencyContact } from './saveAgencyContact.js';

export default { staffActions: { editMember, saveAgencyContact } };
