export default {
  forcedChange: { en: 'Change your password first.', tr: 'Önce şifrenizi değiştirin.' },
  staffOnly: { en: 'Only agency staff can do this.', tr: 'Bunu yalnızca ajans ekibi yapabilir.' },
  recentSignIn: { en: 'Enter your password again to do this.', tr: 'Bu işlem için şifrenizi yeniden girin.' },
  unknownAction: { en: 'Update the app to do this.', tr: 'Bu işlem için uygulamayı güncelleyin.' },
  alreadySaved: {
    en: 'Your first attempt was saved after all, without these last edits. Go back to check it.',
    tr: 'İlk denemeniz kaydedilmiş, ancak son değişiklikleriniz kaydedilmedi. Geri dönüp kontrol edin.',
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
