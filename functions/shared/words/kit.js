export const kit = {
  tabs: {
    Home: { en: 'Home', tr: 'Ana sayfa' },
    Work: { en: 'Work', tr: 'İşler' },
    Contracts: { en: 'Contracts', tr: 'Sözleşme' },
    Payments: { en: 'Payments', tr: 'Ödemeler' },
    Profile: { en: 'Profile', tr: 'Profil' },
    Members: { en: 'Members', tr: 'Üyeler' },
    Inbox: { en: 'Inbox', tr: 'Gelenler' },
    Agency: { en: 'Agency', tr: 'Ajans' },
  },
  unreadTab: { en: '{{tab}}, {{badge}} unread', tr: '{{tab}}, {{badge}} yeni' },
  greeting: { en: 'Hello, {{name}}', tr: 'Merhaba {{name}}' },
  back: { en: 'Back', tr: 'Geri' },
  offline: { en: 'Offline', tr: 'Bağlantı yok' },
  wrongClock: {
    en: "This phone's clock is wrong. Set its date and time to automatic.",
    tr: 'Telefonunuzun saati yanlış. Tarih ve saati otomatiğe alın.',
  },
  reading: {
    loading: { en: 'Loading', tr: 'Yükleniyor' },
    lastUpdated: { en: 'Last updated {{ago}}', tr: 'Son güncelleme: {{ago}}' },
    gone: { en: 'This is no longer available', tr: 'Bu kayıt artık yok' },
    goneHint: { en: 'The agency may have removed it.', tr: 'Ajans kaldırmış olabilir.' },
    notRefreshed: { en: 'This could not be refreshed.', tr: 'Bilgiler yenilenemedi.' },
    notLoaded: { en: 'This could not be loaded', tr: 'Bilgiler yüklenemedi' },
    notSaved: { en: 'Not saved on this phone', tr: 'Bu telefonda kayıtlı değil' },
    notSavedHint: { en: "It will load once you're connected.", tr: 'İnternete bağlandığınızda yüklenecek.' },
    showMore: { en: 'Show more', tr: 'Daha fazla göster' },
    connectForMore: { en: 'Connect to see more.', tr: 'Devamını görmek için internete bağlanın.' },
  },
  sending: {
    offline: {
      en: "You're offline, so nothing was sent. Try again when you're connected.",
      tr: 'Bağlantı olmadığı için gönderilmedi. İnternete bağlanınca tekrar deneyin.',
    },
    unconfirmed: {
      en: 'Not confirmed yet. It is still on its way, so check your connection.',
      tr: 'Gönderim sürüyor, ulaştığı henüz doğrulanmadı. Bağlantınızı kontrol edin.',
    },
    partlySaved: {
      en: 'What you sent was saved. Anything you changed after that was not.',
      tr: 'Gönderdikleriniz kaydedildi; sonradan yaptığınız değişiklikler kaydedilmedi.',
    },
    notSaved: {
      en: 'The form you left was not saved. {{reason}}',
      tr: 'Az önce çıktığınız form kaydedilmedi. {{reason}}',
    },
    lostAfterLeaving: {
      en: 'The form you left got no answer. Check whether it was saved.',
      tr: 'Az önce çıktığınız formun ulaştığı doğrulanamadı. Kaydedilip kaydedilmediğini kontrol edin.',
    },
  },
  leaving: {
    title: {
      unsent: { en: 'Discard your changes?', tr: 'Kaydetmeden çıkılsın mı?' },
      onItsWay: { en: 'Still on its way', tr: 'Gönderim sürüyor' },
      unknown: { en: 'This may have been saved', tr: 'Kaydedilmiş olabilir' },
      partlySent: { en: 'Not everything was sent', tr: 'Bir kısmı gönderilemedi' },
      partlySaved: { en: 'Already saved once', tr: 'Son değişiklikler kaydedilmedi' },
    },
    message: {
      unsent: { en: 'What you entered has not been saved.', tr: 'Girdiğiniz bilgiler kaydedilmedi.' },
      onItsWay: {
        en: 'What you sent cannot be taken back, and may be saved after you leave. Keep Kulis open until it is confirmed.',
        tr: 'Gönderdikleriniz geri alınamaz; siz çıktıktan sonra da kaydedilebilir. Sonuç gelene kadar uygulamayı açık tutun.',
      },
      unknown: {
        en: 'The connection broke before the answer came. Check before you enter it again.',
        tr: 'Yanıt gelmeden bağlantı koptu. Aynı bilgileri yeniden girmeden önce kontrol edin.',
      },
      partlySent: {
        en: 'Leaving loses what has not been sent. What is on its way may still be saved.',
        tr: 'Çıkarsanız gönderilemeyenler kaybolur. Gönderimi sürenler siz çıktıktan sonra da kaydedilebilir.',
      },
      partlySaved: {
        en: 'Leaving loses only what you changed after sending it.',
        tr: 'Çıkarsanız yalnızca gönderdikten sonra yaptığınız değişiklikler kaybolur.',
      },
    },
    discard: { en: 'Discard', tr: 'Kaydetmeden çık' },
    keepEditing: { en: 'Keep editing', tr: 'Forma dön' },
    leave: { en: 'Leave', tr: 'Çık' },
    stay: { en: 'Stay', tr: 'Burada kal' },
  },
  failure: {
    unreachable: {
      en: 'The agency could not be reached. Check your connection and try again.',
      tr: 'Bağlantı kurulamadı. İnternetinizi kontrol edip tekrar deneyin.',
    },
    tooManyAttempts: {
      en: 'Too many attempts. Wait a few minutes and try again.',
      tr: 'Çok fazla deneme yapıldı. Birkaç dakika sonra tekrar deneyin.',
    },
    weakPassword: { en: 'Choose a stronger password.', tr: 'Daha güçlü bir şifre seçin.' },
    notAllowed: { en: 'Your account is not allowed to do this.', tr: 'Bu işlem için yetkiniz yok.' },
    unknown: { en: 'Something went wrong. Try again.', tr: 'Bir sorun oluştu. Tekrar deneyin.' },
  },
  crash: {
    appTitle: { en: 'Kulis ran into a problem', tr: 'Uygulamada bir sorun çıktı' },
    screenTitle: { en: 'This page could not open', tr: 'Bu sayfa açılamadı' },
    message: {
      en: 'Everything you saved is safe. If it happens again, tell the agency.',
      tr: 'Kaydettiğiniz her şey güvende. Sorun sürerse ajansa haber verin.',
    },
    startAgain: { en: 'Start again', tr: 'Yeniden başlat' },
  },
  merge: {
    title: { en: 'Someone else saved this first', tr: 'Bu kaydı sizden önce başkası değiştirdi' },
    disputed: {
      en: 'You both changed these. The form keeps yours, and theirs was:',
      tr: 'Bu alanları ikiniz de değiştirdiniz. Formda sizin yazdığınız duruyor; diğer kişininki şöyle:',
    },
    useTheirs: { en: 'Use theirs', tr: 'Onunkini kullan' },
    useTheirsFor: { en: 'Use theirs: {{field}}', tr: 'Onunkini kullan: {{field}}' },
    taken: {
      en: 'These changes of theirs are now in your form:',
      tr: 'Diğer kişinin şu değişiklikleri formunuza eklendi:',
    },
    agrees: { en: 'Your form already agrees with it.', tr: 'Formunuzdaki bilgiler zaten aynı.' },
    emptied: { en: 'Emptied', tr: 'Boş bırakıldı' },
    deleted: {
      en: 'Someone else has deleted this. Saving adds it again as a new one.',
      tr: 'Bu kaydı başkası sildi. Kaydederseniz yeni bir kayıt olarak eklenir.',
    },
  },
  fields: {
    choose: { en: 'Choose', tr: 'Seçin' },
    chooseDay: { en: 'Choose a date', tr: 'Tarih seçin' },
    chooseFile: { en: 'Choose a file', tr: 'Dosya seçin' },
    clear: { en: 'Clear {{label}}', tr: 'Temizle: {{label}}' },
    removeFile: { en: 'Remove {{name}}', tr: 'Kaldır: {{name}}' },
    fileHint: { en: '{{types}}, up to {{megabytes}} MB.', tr: '{{types}}, en fazla {{megabytes}} MB.' },
    showTyped: { en: 'Show what you typed', tr: 'Yazdığınızı göster' },
    hideTyped: { en: 'Hide what you typed', tr: 'Yazdığınızı gizle' },
    ownPassword: { en: 'Your password', tr: 'Şifreniz' },
    ownPasswordHint: { en: 'To confirm that it is you.', tr: 'Güvenliğiniz için şifrenizi yeniden soruyoruz.' },
  },
  handOver: {
    copied: { en: '{{what}} copied', tr: '{{what}} kopyalandı' },
    readyToPaste: { en: 'Copied, ready to paste', tr: 'Kopyalandı, yapıştırabilirsiniz' },
    notCopied: { en: 'This could not be copied. Try again.', tr: 'Kopyalanamadı. Tekrar deneyin.' },
    notShared: { en: 'This could not be shared. Try again.', tr: 'Paylaşılamadı. Tekrar deneyin.' },
    noApp: { en: 'No app on this phone can open that.', tr: 'Telefonunuzda bunu açabilecek bir uygulama yok.' },
  },
};
