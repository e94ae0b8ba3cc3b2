export const calendar = {
  title: { en: 'Calendar', tr: 'Takvim' },
  previous: { en: 'Previous month', tr: 'Önceki ay' },
  next: { en: 'Next month', tr: 'Sonraki ay' },
  mark: {
    confirmed: { en: 'Booked', tr: 'Kesin' },
    option: { en: 'Option', tr: 'Opsiyon' },
    event: { en: 'Event', tr: 'Etkinlik' },
    dayOff: { en: 'Unavailable', tr: 'Müsait değil' },
  },
  chosen: { en: 'selected', tr: 'seçili' },
  later: { en: 'Later', tr: 'Sonraki aylar' },
  wholeMonth: { en: 'Show the whole month', tr: 'Ayın tamamını göster' },
  nothing: {
    en: 'Nothing is planned. Tap a day to tell the agency you are unavailable.',
    tr: 'Planlanmış bir işiniz yok. Müsait olmadığınız bir günü ajansa bildirmek için o güne dokunun.',
  },
  nothingPast: { en: 'You had nothing on in this month.', tr: 'Bu ayda bir işiniz olmamış.' },
  partlySaved: {
    en: 'Not all of this month is saved on this phone. Days off, events or past shoots may be missing.',
    tr: 'Bu ayın tamamı telefonda kayıtlı değil. Müsait olmadığınız günler, etkinlikler ya da geçmiş çekimler eksik olabilir.',
  },
  daysOff: {
    add: { en: 'Add days off', tr: 'Müsait olmadığım günleri ekle' },
    title: { en: 'Days off', tr: 'Müsait olmadığım günler' },
    staffTitle: { en: 'Days off', tr: 'Müsait olmadığı günler' },
    own: { en: 'Unavailable', tr: 'Müsait değilim' },
    byStaff: { en: 'marked by the agency', tr: 'ajans ekledi' },
    chooseFirst: { en: 'Tap the first day.', tr: 'İlk güne dokunun.' },
    chooseLast: { en: 'For several days, tap the last one too.', tr: 'Birkaç gün sürecekse son güne de dokunun.' },
    length: { en: { one: '{{count}} day', other: '{{count}} days' }, tr: '{{count}} gün' },
    staffReasonHint: {
      en: 'Optional. Only staff and this member see it.',
      tr: 'İsteğe bağlı. Yalnızca ajans ekibi ve üyenin kendisi görür.',
    },
    clash: {
      en: "You are expected on these days, and marking them does not change that. Next you can tell the agency you can't make it.",
      tr: 'Bu günlerde işiniz var; günleri işaretlemek sizi kadrodan çıkarmaz. Sonraki adımda gelemeyeceğinizi ajansa bildirebilirsiniz.',
    },
    staffClash: {
      en: 'This member is expected on these days, and stays in the cast until you change it.',
      tr: 'Üyenin bu günlerde işi var. Siz kadroyu değiştirene kadar kadroda kalır.',
    },
    eventClash: {
      en: 'An event on these days is confirmed. Marking them does not change that answer.',
      tr: 'Bu günlerde “Katılıyorum” denmiş bir etkinlik var. Günleri işaretlemek bu yanıtı değiştirmez.',
    },
    clashBadge: { en: 'Still expected', tr: 'İşiniz var' },
    saveAndDecline: { en: 'Save and continue', tr: 'Kaydet ve devam et' },
    saved: { en: 'Marked as unavailable', tr: 'Müsait değil olarak işaretlendi' },
    removeQuestion: { en: 'Remove these days off?', tr: 'Bu günlerin işareti kaldırılsın mı?' },
    removed: { en: 'Days off removed', tr: 'İşaret kaldırıldı' },
  },
  entry: {
    add: { en: 'Add to calendar', tr: 'Takvime ekle' },
    cancelled: { en: 'Cancelled: {{title}}', tr: 'İptal edildi: {{title}}' },
    open: { en: 'Open in Kulis: {{link}}', tr: 'Kulis’te aç: {{link}}' },
    noCalendar: {
      en: 'This phone has no calendar yet. Set one up in its Calendar app first.',
      tr: 'Bu telefonda henüz bir takvim yok. Önce Takvim uygulamasında bir takvim oluşturun.',
    },
    outcome: {
      added: {
        en: 'Added to your calendar, with a reminder 2 hours before',
        tr: 'Takviminize eklendi; 2 saat önce hatırlatılacak',
      },
      updated: { en: 'Your calendar entry is up to date', tr: 'Takviminizdeki kayıt güncel' },
      downloaded: {
        en: 'Open the downloaded file to add it to your calendar',
        tr: 'Takviminize eklemek için indirilen dosyayı açın',
      },
    },
    addedWholeDay: {
      en: 'Added to your calendar as a whole day, until the time is known',
      tr: 'Saati belli olana kadar takviminizde tüm gün olarak görünecek',
    },
    outOfDate: { en: 'The entry in your calendar is out of date.', tr: 'Takviminizdeki kayıt güncel değil.' },
    update: { en: 'Update entry', tr: 'Kaydı güncelle' },
    refused: {
      en: 'Kulis needs full calendar access to add the reminder and to move it when plans change. Allow it in Settings, then try again.',
      tr: 'Hatırlatmayı eklemek ve planlar değişince güncellemek için takvime tam erişim gerekiyor. Ayarlardan izin verip tekrar deneyin.',
    },
    deleteByHand: {
      en: '{{title}} is off your schedule. Delete it from your calendar.',
      tr: '“{{title}}” artık programınızda yok. Takviminizden silin.',
    },
  },
};
