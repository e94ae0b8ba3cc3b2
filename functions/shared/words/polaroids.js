export const polaroids = {
  title: { en: 'Polaroids', tr: 'Polaroidler' },
  slot: {
    face: { en: 'Face', tr: 'Yüz' },
    half: { en: 'Half length', tr: 'Yarım boy' },
    full: { en: 'Full length', tr: 'Tam boy' },
    hairUp: { en: 'Hair up', tr: 'Saç toplu' },
    side: { en: 'Side', tr: 'Yandan' },
  },
  advice: {
    face: {
      en: 'Head and shoulders. Look straight into the lens, with a relaxed face.',
      tr: 'Baş ve omuzlar kadrajda olsun. Doğal bir ifadeyle objektife bakın.',
    },
    half: {
      en: 'From the head to the hips, with the arms loose at the sides.',
      tr: 'Baştan kalçaya kadar çekin; kollar iki yanda serbest dursun.',
    },
    full: {
      en: 'From head to toe, standing tall. Hold the phone upright, at waist height.',
      tr: 'Dik durun, ayaklar da görünsün. Telefon dikey ve bel hizasında olsun.',
    },
    hairUp: {
      en: 'Head and shoulders, with the hair off the face, ears and neck.',
      tr: 'Baş ve omuzlar kadrajda olsun. Saçınızı toplayın; yüz, kulaklar ve boyun açıkta kalsın.',
    },
    side: {
      en: 'Turn fully to one side and look straight ahead, with the hair behind the ear.',
      tr: 'Tam yan dönüp karşıya bakın; saçınız kulağınızın arkasında olsun.',
    },
  },
  setting: {
    en: 'Daylight, a plain wall, plain everyday clothes. No filter.',
    tr: 'Gün ışığı, düz bir duvar, sade günlük kıyafet. Filtre kullanmayın.',
  },
  privacy: {
    en: 'Other members cannot see them. The agency may send them to a client.',
    tr: 'Diğer üyeler göremez. Ajans bunları müşterilere gönderebilir.',
  },
  open: { en: 'Take polaroids', tr: 'Polaroid çek' },
  purpose: { en: 'Five plain photos that every client asks for', tr: 'Her müşterinin istediği beş sade fotoğraf' },
  add: { en: 'Add polaroid: {{slot}}', tr: 'Polaroid ekle: {{slot}}' },
  view: { en: 'View polaroid: {{slot}}', tr: 'Polaroidi aç: {{slot}}' },
  emptySlot: { en: '{{slot}}, empty', tr: '{{slot}}, boş' },
  camera: { en: 'Take photo', tr: 'Fotoğraf çek' },
  cameraAgain: { en: 'Retake', tr: 'Yeniden çek' },
  library: { en: 'Choose photo', tr: 'Galeriden seç' },
  enlarge: { en: 'View full screen', tr: 'Tam ekran aç' },
  remove: { en: 'Remove polaroid', tr: 'Polaroidi kaldır' },
  removeQuestion: { en: 'Remove this polaroid?', tr: 'Bu polaroid kaldırılsın mı?' },
  removeConsequence: {
    en: 'It is deleted, and left off the cards that go to clients.',
    tr: 'Fotoğraf silinir ve müşterilere giden kartlarda yer almaz.',
  },
  uploading: { en: 'Uploading', tr: 'Yükleniyor' },
  sending: {
    en: {
      one: 'Sending {{count}} photo. Keep Kulis open until it is saved.',
      other: 'Sending {{count}} photos. Keep Kulis open until they are saved.',
    },
    tr: '{{count}} fotoğraf gönderiliyor. Bitene kadar uygulamayı kapatmayın.',
  },
  notSent: {
    en: {
      one: '{{count}} photo has not reached the agency. It is lost if you leave this page or close Kulis.',
      other: '{{count}} photos have not reached the agency. They are lost if you leave this page or close Kulis.',
    },
    tr: '{{count}} fotoğraf ajansa ulaşmadı. Bu sayfadan çıkarsanız ya da uygulamayı kapatırsanız kaybolur.',
  },
  sendAgain: { en: 'Send again', tr: 'Yeniden gönder' },
  saved: { en: 'Polaroid saved: {{slot}}', tr: 'Polaroid kaydedildi: {{slot}}' },
  removed: { en: 'Polaroid removed', tr: 'Polaroid kaldırıldı' },
  takenToday: { en: 'Taken today', tr: 'Bugün çekildi' },
  takenOn: { en: 'Taken {{day}}', tr: '{{day}} tarihinde çekildi' },
  takenAgo: { en: 'Taken {{ago}}', tr: '{{ago}} çekildi' },
  oldestAgo: { en: 'Oldest taken {{ago}}', tr: 'En eskisi {{ago}} çekildi' },
  notTaken: { en: 'Not taken yet', tr: 'Henüz çekilmedi' },
  outdated: { en: 'Out of date', tr: 'Güncel değil' },
};
