export const mail = {
  openForDetails: { en: 'Open Kulis for the details:\n{{link}}', tr: 'Ayrıntılar için Kulis’i açın:\n{{link}}' },
  openApp: { en: 'Open Kulis', tr: 'Kulis’i aç' },
  openOnPhone: {
    en: 'Nothing happened? Open this link on the phone that has Kulis.',
    tr: 'Açılmadıysa bu bağlantıyı Kulis yüklü olan telefonunuzda açın.',
  },
  newsWaiting: { en: 'You have news from the agency', tr: 'Ajanstan yeni bildirimleriniz var' },
  bounced: { en: 'A member’s email address does not work', tr: 'Bir üyeye e-posta ulaşmıyor' },
  bouncedBody: {
    en: 'Their mail is coming back. Ask them for a working address.',
    tr: 'Gönderilen e-postalar geri dönüyor. Kendisinden güncel adresini isteyin.',
  },
  stuck: { en: 'Email is not going out', tr: 'E-postalar gönderilemiyor' },
  stuckBody: {
    en: 'See whose mail is waiting, and call anyone who must hear today.',
    tr: 'Bekleyen e-postalara bakın ve bugün haber alması gerekenleri arayın.',
  },
  title: { en: 'Email delivery', tr: 'E-posta gönderimi' },
  subtitle: { en: 'Whose mail is failing, and a test', tr: 'Ulaşmayan e-postalar ve deneme gönderimi' },
  part: { waiting: { en: 'Waiting', tr: 'Bekleyenler' }, undelivered: { en: 'Not delivered', tr: 'Ulaşmayanlar' } },
  noneWaiting: { en: 'No mail is waiting', tr: 'Bekleyen e-posta yok' },
  noneWaitingBody: {
    en: 'Mail that cannot go out shows here, and is tried again for two days.',
    tr: 'Gönderilemeyen e-postalar burada görünür ve iki gün boyunca yeniden denenir.',
  },
  noneUndelivered: { en: 'No mail is failing', tr: 'Ulaşmayan e-posta yok' },
  noneUndeliveredBody: {
    en: 'Anyone whose mail does not go out will be listed here.',
    tr: 'E-postası gönderilemeyen üyeler burada listelenir.',
  },
  cause: {
    address: { en: 'There is no such address', tr: 'Böyle bir adres yok' },
    signIn: {
      en: 'The mail server refused the agency’s user name or password',
      tr: 'E-posta sunucusu ajansın kullanıcı adını ya da şifresini kabul etmedi',
    },
    refused: { en: 'The mail server refused it', tr: 'E-posta sunucusu gönderimi reddetti' },
    unreachable: { en: 'The mail server could not be reached', tr: 'E-posta sunucusuna ulaşılamadı' },
    unwritten: { en: 'Kulis could not prepare it', tr: 'E-posta hazırlanamadı' },
    queued: { en: 'Waiting for its turn', tr: 'Sırasını bekliyor' },
  },
  test: {
    send: { en: 'Send a test e-mail', tr: 'Deneme e-postası gönder' },
    sent: { en: 'Sent to {{to}}. Check that it arrives.', tr: '{{to}} adresine gönderildi. Gelen kutunuza bakın.' },
    subject: { en: 'A test from Kulis', tr: 'Kulis deneme e-postası' },
    text: {
      en: 'Kulis can send the agency’s mail.',
      tr: 'Bu e-postayı okuyorsanız Kulis’in e-posta gönderimi çalışıyor.',
    },
  },
};
