export const input = {
  needed: { en: 'This cannot be empty.', tr: 'Bu alan boş bırakılamaz.' },
  invalid: { en: 'This is not a valid value.', tr: 'Bu değer geçerli değil.' },
  tooLong: {
    en: 'Use at most {{max}} characters. This has {{length}}.',
    tr: 'En fazla {{max}} karakter yazabilirsiniz. Şu an {{length}} karakter var.',
  },
  brokenCharacter: {
    en: 'This has a broken character, perhaps half an emoji. Delete it and try again.',
    tr: 'Metinde bozuk bir karakter var; yarım kalmış bir emoji olabilir. Silip tekrar deneyin.',
  },
  choose: { en: 'Choose one from the list.', tr: 'Listeden birini seçin.' },
  chooseDay: { en: 'Choose a date.', tr: 'Bir tarih seçin.' },
  unrealDay: { en: 'Choose a real date between 1900 and 2099.', tr: '1900 ile 2099 arasında geçerli bir tarih seçin.' },
  badRecordId: { en: 'This record cannot be found.', tr: 'Bu kayıt bulunamadı.' },
  badRequestId: { en: 'This request has no valid id.', tr: 'İstek geçersiz. Tekrar deneyin.' },
  clock: {
    unreadable: { en: 'Enter a time such as 06:30.', tr: 'Saati 06:30 gibi yazın.' },
    minutes: { en: 'Minutes go from 00 to 59.', tr: 'Dakika 00 ile 59 arasında olmalı.' },
    halfDayHours: {
      en: 'With am or pm, hours go from 1 to 12.',
      tr: '"am" ya da "pm" ile yazılan saat 1 ile 12 arasında olmalı.',
    },
    hours: { en: 'Hours go from 00 to 23.', tr: 'Saat 00 ile 23 arasında olmalı.' },
  },
  amount: {
    negative: { en: 'Enter the amount without a minus sign.', tr: 'Tutarı eksi işareti olmadan yazın.' },
    unreadable: {
      en: 'Enter an amount in lira with at most two decimals, such as 1500.50.',
      tr: 'Tutarı 1500,50 gibi, virgülden sonra en fazla iki basamakla yazın.',
    },
    tooLarge: { en: 'An amount can be at most {{amount}}.', tr: 'Tutar en fazla {{amount}} olabilir.' },
  },
};
