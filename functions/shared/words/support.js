export const support = {
  title: { en: 'Support', tr: 'Destek' },
  category: {
    payment: { en: 'Payment', tr: 'Ödeme' },
    contract: { en: 'Contract', tr: 'Sözleşme' },
    profile: { en: 'Profile', tr: 'Profil' },
    other: { en: 'Other', tr: 'Diğer' },
  },
  status: {
    open: { en: 'Open', tr: 'Açık' },
    answered: { en: 'Answered', tr: 'Yanıtlandı' },
    closed: { en: 'Closed', tr: 'Kapandı' },
  },
  empty: { en: 'No requests yet', tr: 'Henüz destek talebiniz yok' },
  emptyMessage: {
    en: 'Ask the agency about a payment, a contract or anything else. The answer appears here.',
    tr: 'Ödeme, sözleşme ya da başka bir konuda ajansa yazın. Yanıtı burada görürsünüz.',
  },
  request: {
    new: { en: 'New request', tr: 'Yeni talep' },
    send: { en: 'Send request', tr: 'Talebi gönder' },
    sent: { en: 'Request sent', tr: 'Talebiniz gönderildi' },
    subject: { en: 'Subject', tr: 'Konu' },
    category: { en: 'Category', tr: 'Kategori' },
  },
  message: { en: 'Message', tr: 'Mesaj' },
  noMessage: { en: 'Write a message first.', tr: 'Önce mesajınızı yazın.' },
  you: { en: 'You', tr: 'Siz' },
  agency: { en: 'Agency', tr: 'Ajans' },
  reopens: { en: 'A new message reopens this request.', tr: 'Yeni bir mesaj yazılırsa talep yeniden açılır.' },
  image: {
    title: { en: 'Image', tr: 'Görsel' },
    fileName: { en: 'Support image', tr: 'Destek görseli' },
    attach: { en: 'Attach an image', tr: 'Görsel ekle' },
    attached: { en: 'Image attached', tr: 'Görsel eklendi' },
    remove: { en: 'Remove the image', tr: 'Görseli kaldır' },
    open: { en: 'Open the image', tr: 'Görseli aç' },
    label: { en: 'Attached image', tr: 'Ekli görsel' },
  },
  inbox: {
    title: { en: 'Inbox', tr: 'Gelen kutusu' },
    notifications: { en: 'Notifications', tr: 'Bildirimler' },
    deletions: { en: 'Deletions', tr: 'Silme' },
    heading: {
      open: { en: 'Waiting for you', tr: 'Yanıtınızı bekleyenler' },
      answered: { en: 'Waiting for the member', tr: 'Üyeden yanıt beklenenler' },
    },
    empty: { en: 'Nothing to answer', tr: 'Yanıt bekleyen talep yok' },
    emptyMessage: { en: "Members' requests appear here.", tr: 'Üyelerin destek talepleri burada görünür.' },
    openFile: { en: "Open the member's file", tr: 'Üyenin dosyasını aç' },
    deactivated: {
      en: 'This account is deactivated. They cannot read a reply until it is reactivated.',
      tr: 'Bu hesap pasif. Yeniden açılana kadar üye yanıtınızı okuyamaz.',
    },
  },
  closed: {
    title: { en: 'Closed requests', tr: 'Kapanan talepler' },
    empty: { en: 'No closed requests', tr: 'Kapanan talep yok' },
    emptyMessage: { en: 'A request that you close is kept here.', tr: 'Kapattığınız talepler burada saklanır.' },
  },
  close: {
    label: { en: 'Close request', tr: 'Talebi kapat' },
    question: { en: 'Close this request?', tr: 'Talep kapatılsın mı?' },
    consequence: {
      en: 'The member is told. It leaves the inbox until someone writes in it again.',
      tr: 'Üyeye haber verilir. Yeni bir mesaj yazılana kadar gelen kutusunda görünmez.',
    },
    done: { en: 'Request closed', tr: 'Talep kapatıldı' },
    crossed: {
      en: 'Not closed: the member has just written again. Read their message first.',
      tr: 'Talep kapatılmadı: üye az önce yeni bir mesaj yazdı. Önce onu okuyun.',
    },
  },
  alreadySent: {
    en: 'Your first attempt was sent after all, without these last edits.',
    tr: 'İlk denemeniz gönderilmiş, ancak son değişiklikleriniz gönderilmedi.',
  },
  notice: {
    opened: { en: 'New support request', tr: 'Yeni destek talebi' },
    message: { en: 'New support message', tr: 'Destek talebinde yeni mesaj' },
    answered: { en: 'The agency replied to your request', tr: 'Ajans talebinizi yanıtladı' },
    closed: { en: 'The agency closed your request', tr: 'Ajans talebinizi kapattı' },
    answeredAndClosed: {
      en: 'The agency replied to your request and closed it',
      tr: 'Ajans talebinizi yanıtlayıp kapattı',
    },
  },
};
