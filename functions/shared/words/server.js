export const server = {
  forcedChange: { en: 'Change your password first.', tr: 'Önce şifrenizi değiştirin.' },
  staffOnly: { en: 'Only agency staff can do this.', tr: 'Bunu yalnızca ajans ekibi yapabilir.' },
  recentSignIn: { en: 'Enter your password again to do this.', tr: 'Bu işlem için şifrenizi yeniden girin.' },
  unknownAction: { en: 'Update the app to do this.', tr: 'Bu işlem için uygulamayı güncelleyin.' },
  alreadySaved: {
    en: 'Your first attempt was saved after all, without these last edits. Go back to check it.',
    tr: 'İlk denemeniz kaydedilmiş, ancak son değişiklikleriniz kaydedilmedi. Geri dönüp kontrol edin.',
  },
  stale: {
    en: 'Not saved yet: someone else has changed this. Check their changes, then save again.',
    tr: 'Henüz kaydedilmedi: bu kaydı başkası değiştirmiş. Değişikliklere bakıp yeniden kaydedin.',
  },
  tooMany: {
    answers: {
      en: 'You have changed your answers {{most}} times in an hour. Ring the agency instead.',
      tr: 'Bir saat içinde yanıtlarınızı {{most}} kez değiştirdiniz. Lütfen ajansı arayın.',
    },
    threads: {
      en: 'You can open {{most}} requests in an hour. Write in one of those, or try again later.',
      tr: 'Bir saatte en fazla {{most}} talep açabilirsiniz. Açık taleplerinizden birine yazın ya da daha sonra deneyin.',
    },
    messages: {
      en: 'You can send {{most}} messages in an hour. Try again later.',
      tr: 'Bir saatte en fazla {{most}} mesaj gönderebilirsiniz. Daha sonra tekrar deneyin.',
    },
    cardStarts: {
      en: 'You can start {{most}} card payments in an hour. Try again later, or pay by bank transfer.',
      tr: 'Bir saatte en fazla {{most}} kez kartla ödeme başlatabilirsiniz. Daha sonra deneyin ya da havale/EFT ile ödeyin.',
    },
    uploads: {
      en: 'You can upload {{most}} files in an hour. Try again later.',
      tr: 'Bir saatte en fazla {{most}} dosya yükleyebilirsiniz. Daha sonra tekrar deneyin.',
    },
    reminders: {
      en: 'You can send {{most}} reminders in an hour. Try again later.',
      tr: 'Bir saatte en fazla {{most}} hatırlatma gönderebilirsiniz. Daha sonra tekrar deneyin.',
    },
  },
  beingErased: { en: 'This account is being erased.', tr: 'Bu hesap siliniyor.' },
  listedMemberGone: {
    en: 'Someone on this list no longer has an account.',
    tr: 'Listedeki kişilerden birinin artık hesabı yok.',
  },
  gone: {
    contract: { en: 'This contract no longer exists.', tr: 'Bu sözleşme artık yok.' },
    entry: { en: 'This entry no longer exists.', tr: 'Bu kayıt artık yok.' },
    event: { en: 'This event no longer exists.', tr: 'Bu etkinlik artık yok.' },
    member: { en: 'This member no longer exists.', tr: 'Bu üyenin kaydı artık yok.' },
    notification: { en: 'This notification no longer exists.', tr: 'Bu bildirim artık yok.' },
    offer: { en: 'This offer no longer exists.', tr: 'Bu teklif artık yok.' },
    payment: { en: 'This payment no longer exists.', tr: 'Bu ödeme artık yok.' },
    perk: { en: 'This perk no longer exists.', tr: 'Bu ayrıcalık artık yok.' },
    project: { en: 'This project no longer exists.', tr: 'Bu proje artık yok.' },
    recommendation: { en: 'This recommendation no longer exists.', tr: 'Bu öneri artık yok.' },
    request: { en: 'This request no longer exists.', tr: 'Bu talep artık yok.' },
    shoot: { en: 'This shoot no longer exists.', tr: 'Bu çekim artık yok.' },
  },
};
