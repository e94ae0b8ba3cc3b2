export const notifications = {
  title: { en: 'Notifications', tr: 'Bildirimler' },
  bellUnread: { en: 'Notifications, {{unread}} unread', tr: 'Bildirimler, {{unread}} okunmamış' },
  unread: { en: '{{unread}} unread', tr: '{{unread}} okunmamış' },
  markAll: { en: 'Mark all as read', tr: 'Tümünü okundu say' },
  new: { en: 'New', tr: 'Yeni' },
  earlier: { en: 'Earlier · {{kind}}', tr: 'Daha eski · {{kind}}' },
  kind: {
    contract: { en: 'Contracts', tr: 'Sözleşmeler' },
    payment: { en: 'Payments', tr: 'Ödemeler' },
    event: { en: 'Events and shoots', tr: 'Çekimler ve etkinlikler' },
    other: { en: 'Other', tr: 'Diğer' },
  },
  empty: { en: 'No notifications yet', tr: 'Henüz bildirim yok' },
  emptyForMember: {
    en: 'News about contracts, payments, shoots and events will appear here.',
    tr: 'Sözleşme, ödeme, çekim ve etkinlik haberleri burada görünür.',
  },
  emptyForStaff: {
    en: 'News about shoots, offers, payments, support and deletions will appear here.',
    tr: 'Çekim, teklif, ödeme, destek ve silme talepleriyle ilgili haberler burada görünür.',
  },
  unavailable: { en: 'This is no longer available', tr: 'Bu kayıt artık yok' },
  channel: { en: 'From the agency', tr: 'Ajanstan gelenler' },
  push: {
    title: { en: 'Push notifications', tr: 'Anlık bildirimler' },
    on: { en: 'On for this phone', tr: 'Bu telefonda açık' },
    off: { en: 'Off for this phone', tr: 'Bu telefonda kapalı' },
    busy: { en: 'One moment…', tr: 'Bir saniye…' },
    notSetUp: {
      en: 'Push is not set up for this agency. Notices still come in the app and by email.',
      tr: 'Bu ajansta anlık bildirim kullanılmıyor. Haberler uygulamaya ve e-postanıza gelir.',
    },
    refused: {
      en: 'Push stays off, because Kulis is not allowed to show notifications here.',
      tr: 'Kulis’in bildirim izni olmadığı için anlık bildirimler açılamadı.',
    },
    unanswered: {
      en: 'Push stays off, because the permission was not given in time. Try again.',
      tr: 'İzin zamanında verilmediği için anlık bildirimler açılamadı. Tekrar deneyin.',
    },
  },
};
