export const today = {
  title: { en: 'Today', tr: 'Bugün' },
  tab: { en: '{{tab}}, {{badge}} to follow up', tr: '{{tab}}, {{badge}} konu takip bekliyor' },
  clear: { en: 'Nothing to follow up', tr: 'Takip bekleyen bir şey yok' },
  list: {
    absences: { en: 'Said no or running late', tr: 'Gelemeyen ya da geciken' },
    unanswered: { en: 'Unanswered calls', tr: 'Yanıt beklenenler' },
    options: { en: 'Options falling due', tr: 'Günü yaklaşan opsiyonlar' },
    photos: { en: 'Shoots without photos', tr: 'Fotoğrafı eksik çekimler' },
  },
  about: {
    absences: {
      en: 'Those who said no stay in the cast until you change it.',
      tr: 'Gelemeyenler siz kadroyu değiştirene kadar kadroda kalır.',
    },
    unanswered: {
      en: 'Calls within 48 hours that the member has not answered.',
      tr: 'İşine 48 saatten az kalan ve henüz yanıt vermeyen üyeler.',
    },
    options: {
      en: 'Shoots within three days on which someone is still on option.',
      tr: 'Üç gün içinde yapılacak ve kadrosunda hâlâ opsiyon olan çekimler.',
    },
    photos: {
      en: 'Shoots of the last 30 days that have no photo link.',
      tr: 'Son 30 günde yapılan ve fotoğraf bağlantısı eklenmeyen çekimler.',
    },
  },
};
