import { saying } from '../language.js';

const SETCARD = { kind: 'other', screen: 'Setcard', body: saying('files.setcard.noticeBody') };

export default {
  setcardReady: { ...SETCARD, title: saying('files.setcard.readyNotice') },
  setcardReplaced: { ...SETCARD, title: saying('files.setcard.replacedNotice') },
};
