/** Turkey's provinces, and the resorts and cities abroad that clients name most. */
export const CITY_NAMES =
  `Adana, Adıyaman, Afyonkarahisar, Ağrı, Aksaray, Amasya, Ankara, Antalya, Ardahan, Artvin, Aydın,
  Balıkesir, Bartın, Batman, Bayburt, Bilecik, Bingöl, Bitlis, Bolu, Burdur, Bursa, Çanakkale, Çankırı, Çorum, Denizli,
  Diyarbakır, Düzce, Edirne, Elazığ, Erzincan, Erzurum, Eskişehir, Gaziantep, Giresun, Gümüşhane, Hakkari, Hatay, Iğdır,
  Isparta, İstanbul, İzmir, Kahramanmaraş, Karabük, Karaman, Kars, Kastamonu, Kayseri, Kırıkkale, Kırklareli, Kırşehir,
  Kilis, Kocaeli, Konya, Kütahya, Malatya, Manisa, Mardin, Mersin, Muğla, Muş, Nevşehir, Niğde, Ordu, Osmaniye, Rize,
  Sakarya, Samsun, Siirt, Sinop, Sivas, Şanlıurfa, Şırnak, Tekirdağ, Tokat, Trabzon, Tunceli, Uşak, Van, Yalova, Yozgat,
  Zonguldak, Alanya, Bodrum, Çeşme, Fethiye, Marmaris, Amsterdam, Berlin, Dubai, London, Londra, Milan, Milano, New York,
  Paris`.split(/,\s+/);

/** These are everyday words too. */
export const CITIES_THAT_NEED_A_CAPITAL = 'ağrı, aydın, batman, muş, ordu, tokat, uşak, van, bodrum, çeşme';

/** Crews travel to these far more often than they cast there. */
export const RESORTS = 'alanya, antalya, bodrum, çeşme, dubai, fethiye, mardin, marmaris, muğla, nevşehir';
