export const agency = {
  perks: { en: 'Perks', tr: 'Ayrıcalıklar' },
  perksHint: { en: 'Services and partner offers for members', tr: 'Üyelere özel hizmetler ve anlaşmalı yerler' },
  bank: { en: 'Bank details', tr: 'Banka bilgileri' },
  bankHint: { en: 'Where members send transfers', tr: 'Üyelerin havale yapacağı hesap' },
  settings: { en: 'Settings', tr: 'Ayarlar' },
  settingsHint: { en: 'Signed in as {{name}}', tr: '{{name}} olarak giriş yaptınız' },
};
