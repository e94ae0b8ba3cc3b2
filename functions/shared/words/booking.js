export const booking = {
  newShoot: { en: 'New shoot', tr: 'Yeni çekim' },
  editShoot: { en: 'Edit shoot', tr: 'Çekimi düzenle' },
  bookShoot: { en: 'Book a shoot', tr: 'Çekim ekle' },
  newProject: { en: 'New project', tr: 'Yeni proje' },
  optional: { en: 'Optional', tr: 'İsteğe bağlı' },
  notKnownYet: { en: 'Not known yet', tr: 'Belli değil' },
  asTheShoot: { en: 'As chosen above', tr: 'Yukarıdaki durumla aynı' },
  hhmm: { en: 'hhmm', tr: 'ss:dd' },
  saveAnyway: { en: 'Save anyway', tr: 'Yine de kaydet' },
  keepIt: { en: 'Keep it', tr: 'Vazgeç' },
  addFitting: { en: 'Add a fitting', tr: 'Prova ekle' },
  addNextDay: { en: 'Add the next day', tr: 'Gün ekle' },
  section: {
    whenAndWho: { en: 'When and who', tr: 'Zaman ve kadro' },
    where: { en: 'Where', tr: 'Mekân' },
    notes: { en: 'Notes', tr: 'Notlar' },
    photos: { en: 'Photos', tr: 'Fotoğraflar' },
    details: { en: 'Details', tr: 'Ayrıntılar' },
  },
  hint: {
    whoSees: {
      en: "Like a paper call sheet, the whole cast can see the place, schedule and notes. Nobody sees another's status or answer.",
      tr: 'Yeri, akışı ve notları bütün kadro görür. Kimse başkasının durumunu ya da yanıtını göremez.',
    },
    latestProjects: {
      en: 'These are the latest {{max}}. For an older one, add the shoot from its page.',
      tr: 'Son {{max}} proje listeleniyor. Proje daha eskiyse çekimi o projenin sayfasından ekleyin.',
    },
    jobMoves: {
      en: 'Any other days of this job move with it.',
      tr: 'Bu işin başka günleri varsa onlar da taşınır.',
    },
    status: { en: 'This changes it for the whole cast.', tr: 'Bütün kadro için değişir.' },
    dayPassed: { en: 'This day has passed.', tr: 'Geçmiş bir tarih seçtiniz.' },
    zone: { en: 'Enter every time as the clocks show it on set.', tr: 'Saatleri setin yerel saatine göre girin.' },
    leftTheCast: {
      en: 'No longer in the cast, so this is not saved.',
      tr: 'Bu kişi artık kadroda olmadığı için saati kaydedilmez.',
    },
    place: {
      en: 'A name or address that a maps app can find.',
      tr: 'Haritada bulunabilecek bir ad ya da adres yazın.',
    },
    directions: { en: 'Which door, which floor, where to park', tr: 'Hangi kapı, kaçıncı kat, otopark nerede' },
    schedule: {
      en: 'Pickup to wrap, in order. It may pass midnight.',
      tr: 'Servisten bitişe, sırayla. Gece yarısını geçebilir.',
    },
    notes: {
      en: 'Lines that start with a dash become a checklist.',
      tr: 'Tireyle başlayan satırlar kontrol listesi olur.',
    },
    photos: {
      en: 'Once the shoot has started, the confirmed cast is told of each new link.',
      tr: 'Çekim başladıktan sonra eklenen her bağlantı, kadroda kesinleşmiş olanlara bildirilir.',
    },
  },
  add: {
    moreDays: { en: 'Add another day', tr: 'Bir gün daha ekle' },
    ownCalls: { en: 'Add own call time', tr: 'Kişiye özel saat ekle' },
    schedule: { en: 'Add schedule line', tr: 'Akışa satır ekle' },
    photoLinks: { en: 'Add photo link', tr: 'Fotoğraf bağlantısı ekle' },
  },
  remove: {
    moreDays: { en: 'Remove further day {{number}}', tr: '{{number}}. ek günü kaldır' },
    ownCalls: { en: 'Remove own call time {{number}}', tr: '{{number}}. özel saati kaldır' },
    schedule: { en: 'Remove schedule line {{number}}', tr: '{{number}}. akış satırını kaldır' },
    photoLinks: { en: 'Remove photo link {{number}}', tr: '{{number}}. bağlantıyı kaldır' },
  },
  row: {
    day: { en: 'Further day {{number}}', tr: '{{number}}. ek gün' },
    time: { en: 'Time {{number}}', tr: '{{number}}. saat' },
    whatHappens: { en: 'What happens', tr: 'Açıklama' },
    person: { en: 'Person {{number}}', tr: '{{number}}. kişi' },
    ownCall: { en: 'Own call', tr: 'Özel saat' },
    link: { en: 'Link {{number}}', tr: '{{number}}. bağlantı' },
    linkName: { en: 'Name of link {{number}}', tr: '{{number}}. bağlantının adı' },
  },
  shift: {
    offer: {
      en: 'Move the other times with the call?',
      tr: 'Diğer saatler de set saatiyle birlikte kaysın mı?',
    },
    action: { en: 'Shift the schedule', tr: 'Akışı kaydır' },
  },
  stranded: {
    title: { en: 'Leave the schedule as it is?', tr: 'Akış böyle kalsın mı?' },
    message: {
      en: 'The call has moved to {{time}}, which puts it on the other side of: {{lines}}.',
      tr: 'Set saati {{time}} oldu, ama şunlar eski saatinde kaldı: {{lines}}.',
    },
  },
  jump: {
    title: { en: 'Is the day right?', tr: 'Gün doğru mu?' },
    message: {
      en: 'This moves a call by over 12 hours. If it has passed midnight, check the day and the end time.\n{{jumps}}',
      tr: 'Geliş 12 saatten fazla kayıyor. Gece yarısı geçildiyse günü ve bitiş saatini kontrol edin.\n{{jumps}}',
    },
  },
  past: {
    title: { en: 'Move it into the past?', tr: 'Geçmiş bir zamana alınsın mı?' },
    message: { en: 'This has already passed: {{when}}.', tr: 'Seçtiğiniz zaman geçmiş: {{when}}.' },
  },
  clash: {
    title: { en: 'Book them twice?', tr: 'Çakışma var. Yine de kadroya alınsın mı?' },
    confirm: { en: 'Book anyway', tr: 'Kadroya al' },
    more: { en: 'And {{more}} more.', tr: '{{more}} çakışma daha var.' },
    unknown: { en: 'Clashes could not be checked.', tr: 'Çakışmalar kontrol edilemedi.' },
  },
  nobodyCast: { en: 'Nobody cast yet', tr: 'Kadro henüz boş' },
  tally: {
    coming: { en: '{{total}} coming', tr: '{{total}} kişi geliyor' },
    late: { en: '{{total}} running late', tr: '{{total}} kişi gecikiyor' },
    declined: { en: "{{total}} can't make it", tr: '{{total}} kişi gelemiyor' },
    waiting: { en: '{{total}} to answer', tr: '{{total}} yanıt bekleniyor' },
    holding: { en: '{{total}} holding the day', tr: '{{total}} kişi günü boş tutuyor' },
    unaware: { en: '{{total}} let go and yet to see it', tr: 'kadrodan çıkarılan {{total}} kişi teyit etmedi' },
    seen: { en: '{{total}} informed', tr: '{{total}} kişi gördü' },
  },
  answer: {
    coming: { en: 'Coming', tr: 'Geliyor' },
    late: { en: 'Running {{minutes}} minutes late', tr: '{{minutes}} dakika gecikecek' },
    declined: { en: "Can't make it", tr: 'Gelemiyor' },
    holding: { en: 'Holding the day', tr: 'O günü boş tutuyor' },
    seen: { en: 'Knows that it is off', tr: 'Haberi var' },
  },
  declinedBecause: { en: "Can't make it: “{{reason}}”", tr: 'Gelemiyor: “{{reason}}”' },
  unanswered: {
    first: { en: 'Has not answered yet', tr: 'Henüz yanıtlamadı' },
    confirmation: { en: 'Has not answered the confirmation', tr: 'Kesinleşen işi henüz yanıtlamadı' },
    date: { en: 'Has not answered the new day', tr: 'Yeni günü henüz yanıtlamadı' },
    callTime: { en: 'Has not answered the new call time', tr: 'Yeni saati henüz yanıtlamadı' },
    location: { en: 'Has not answered the new place', tr: 'Yeni yeri henüz yanıtlamadı' },
    change: { en: 'Has not answered the last change', tr: 'Son değişikliği henüz yanıtlamadı' },
    cancelled: { en: 'Has not acknowledged the cancellation', tr: 'İptali henüz teyit etmedi' },
    released: { en: 'Has not acknowledged the release', tr: 'Opsiyonun kalktığını henüz teyit etmedi' },
    removed: { en: 'Has not acknowledged being taken off', tr: 'Kadrodan çıkarıldığını henüz teyit etmedi' },
  },
  reminded: { en: 'reminded {{when}}', tr: 'son hatırlatma: {{when}}' },
  remind: { en: { one: 'Remind {{count}} person', other: 'Remind {{count}} people' }, tr: '{{count}} kişiye hatırlat' },
  reminderSent: {
    en: { one: 'Reminder sent to {{count}} person', other: 'Reminder sent to {{count}} people' },
    tr: '{{count}} kişiye hatırlatma gönderildi',
  },
  cast: {
    howToTick: {
      en: 'Tap a photo to confirm or release.',
      tr: 'Birinin durumunu değiştirmek için fotoğrafına dokunun.',
    },
    showMore: { en: 'Show more', tr: 'Daha fazla göster' },
    tickOptions: { en: 'Choose everyone on option', tr: 'Opsiyondaki herkesi seç' },
    ticked: { en: { one: '{{count}} person chosen', other: '{{count}} people chosen' }, tr: '{{count}} kişi seçildi' },
    untick: { en: 'Choose nobody', tr: 'Seçimi temizle' },
    wholeJob: { en: 'On all their days of this job', tr: 'İşin bütün günleri için' },
    ring: { en: 'Ring {{name}}', tr: 'Ara: {{name}}' },
    confirm: { en: 'Confirm', tr: 'Kesinleştir' },
    confirmAnyway: { en: 'Confirm them anyway?', tr: 'Yine de kesinleştirilsin mi?' },
    option: { en: 'Put on option', tr: 'Opsiyona al' },
    offDays: {
      en: 'This is for {{days}}. They are told at once.',
      tr: '{{days}} için geçerlidir. Hemen haber verilir.',
    },
  },
  leave: {
    release: { en: 'Release', tr: 'Opsiyonu kaldır' },
    takeOff: { en: 'Take off', tr: 'Kadrodan çıkar' },
  },
  leaveQuestion: {
    release: {
      en: { one: 'Release {{count}} person?', other: 'Release {{count}} people?' },
      tr: '{{count}} kişinin opsiyonu kaldırılsın mı?',
    },
    takeOff: {
      en: { one: 'Take {{count}} person off the cast?', other: 'Take {{count}} people off the cast?' },
      tr: '{{count}} kişi kadrodan çıkarılsın mı?',
    },
  },
  statusSet: {
    confirmed: {
      en: { one: '{{count}} person confirmed', other: '{{count}} people confirmed' },
      tr: '{{count}} kişi kesinleşti',
    },
    option: {
      en: { one: '{{count}} person put on option', other: '{{count}} people put on option' },
      tr: '{{count}} kişi opsiyona alındı',
    },
    released: {
      en: { one: '{{count}} person released', other: '{{count}} people released' },
      tr: '{{count}} kişi kadrodan çıkarıldı',
    },
  },
  photo: {
    title: { en: 'Photo link', tr: 'Fotoğraf bağlantısı' },
    paste: { en: 'Paste the copied link', tr: 'Kopyalanan bağlantıyı yapıştır' },
    nothingCopied: {
      en: 'No link has been copied. Copy it first, or type it here.',
      tr: 'Kopyalanmış bir bağlantı yok. Önce kopyalayın ya da buraya yazın.',
    },
    link: { en: 'Link', tr: 'Bağlantı' },
    name: { en: 'Name of the link', tr: 'Bağlantının adı' },
    added: { en: 'Link added', tr: 'Bağlantı eklendi' },
  },
  cancel: {
    day: { en: 'Cancel shoot', tr: 'Günü iptal et' },
    job: { en: 'Cancel all {{total}} coming days', tr: 'Kalan {{total}} günü iptal et' },
  },
  cancelQuestion: {
    day: { en: "Cancel this day's shoot?", tr: 'İşin bu günü iptal edilsin mi?' },
    job: { en: 'Cancel the rest of this job?', tr: 'İşin kalan bütün günleri iptal edilsin mi?' },
  },
  cancelEffect: {
    en: 'The cast is told, and you can see who has acknowledged it.',
    tr: 'Kadroya haber verilir. Kimlerin gördüğünü buradan takip edebilirsiniz.',
  },
  cancelled: { en: 'Shoot cancelled', tr: 'İptal edildi' },
  delete: {
    action: { en: 'Delete shoot', tr: 'Kaydı sil' },
    title: { en: 'Delete this shoot?', tr: 'Bu kayıt silinsin mi?' },
    whileOn: {
      en: "This is for a shoot made by mistake. The cast is told, but you won't see who has read it. If it was called off, cancel it instead.",
      tr: 'Yalnızca yanlışlıkla girilen kaydı silin. Kadroya haber verilir, ama kimlerin gördüğünü takip edemezsiniz. İş iptal olduysa silmek yerine iptal edin.',
    },
    message: {
      en: 'Its notes and photo links go too, for the whole cast. This cannot be undone.',
      tr: 'Notlar ve fotoğraf bağlantıları da bütün kadro için silinir. Bu işlem geri alınamaz.',
    },
    done: { en: 'Shoot deleted', tr: 'Kayıt silindi' },
  },
  comingDays: {
    title: { en: 'Coming days', tr: 'Yaklaşan günler' },
    none: {
      en: 'Nothing is booked, and no days are marked off.',
      tr: 'Yaklaşan bir işi ya da müsait olmadığı bir gün yok.',
    },
    markOff: { en: 'Mark days unavailable', tr: 'Müsait olmadığı günleri ekle' },
  },
};
