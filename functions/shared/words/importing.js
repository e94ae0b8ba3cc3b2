export const importing = {
  title: { en: 'Import members', tr: 'Üyeleri aktar' },
  templateName: { en: 'Kulis member template', tr: 'Kulis üye şablonu' },
  start: {
    title: { en: 'Bring your list as it is', tr: 'Listenizi olduğu gibi aktarın' },
    what: {
      en: 'Choose an Excel (.xlsx) or CSV file with one person in each row. Everyone needs a name and an email address.',
      tr: 'Her satırında bir kişi olan Excel (.xlsx) ya da CSV dosyanızı seçin. Herkesin adı ve e-posta adresi olmalı.',
    },
    safe: {
      en: 'You see a preview before anything is saved. Nobody gets an email until you invite them.',
      tr: 'Kaydetmeden önce önizlemeyi görürsünüz. Siz davet edene kadar kimseye e-posta gitmez.',
    },
    limits: {
      en: 'Up to {{rows}} rows and {{megabytes}} MB. The file is not kept.',
      tr: 'En fazla {{rows}} satır ve {{megabytes}} MB. Dosyanız saklanmaz.',
    },
    choose: { en: 'Choose a file', tr: 'Dosya seç' },
    template: { en: 'Download a template', tr: 'Şablonu indir' },
  },

  preview: { en: 'Preview', tr: 'Önizleme' },
  rows: { en: 'Rows', tr: 'Satırlar' },
  line: { en: 'Row {{line}}', tr: '{{line}}. satır' },
  noName: { en: 'No name', tr: 'İsimsiz' },
  noRows: {
    en: 'Nobody is left to import. Choose the sheets and columns above.',
    tr: 'Aktarılacak kimse kalmadı. Yukarıdan sayfaları ve sütunları seçin.',
  },
  standing: {
    problem: { en: 'With a problem ({{count}})', tr: 'Sorunlu ({{count}})' },
    new: { en: 'New ({{count}})', tr: 'Yeni ({{count}})' },
    known: { en: 'Already here ({{count}})', tr: 'Kayıtlı ({{count}})' },
    leftOut: { en: 'Left out ({{count}})', tr: 'Aktarılmayacak ({{count}})' },
  },
  language: { en: 'Language of their invitations', tr: 'Davet dili' },
  overwrite: { en: 'Replace their details with the file’s', tr: 'Mevcut bilgilerin üzerine yaz' },
  overwriteHint: {
    en: 'Otherwise only what is empty is filled in. Names and email addresses never change.',
    tr: 'İşaretlemezseniz yalnızca boş alanlar doldurulur. Ad ve e-posta hiçbir zaman değişmez.',
  },
  knownAs: { en: 'Here as {{name}}', tr: 'Kayıtlı adı: {{name}}' },
  useSuggestions: { en: 'Use the suggestions ({{count}})', tr: 'Önerileri uygula ({{count}})' },
  dropCells: { en: 'Leave out the cells with a problem', tr: 'Sorunlu hücreleri boş bırak' },
  dropCellsHint: { en: 'The rest of each row is imported.', tr: 'Bu kişilerin diğer bilgileri aktarılır.' },
  dropCell: { en: 'Leave empty', tr: 'Boş bırak' },
  dropRow: { en: 'Do not import this person', tr: 'Bu kişiyi atla' },
  keep: { en: 'It is right', tr: 'Böyle kalsın' },
  submit: { en: { one: 'Import {{count}} person', other: 'Import {{count}} people' }, tr: '{{count}} kişiyi aktar' },
  confirm: {
    title: {
      en: { one: '{{count}} row still has a problem', other: '{{count}} rows still have a problem' },
      tr: '{{count}} satırda hâlâ sorun var',
    },
    message: {
      en: 'Rows with a problem are not imported. You can choose the same file again later, and nobody is added twice.',
      tr: 'Sorunlu satırlar aktarılmaz. Aynı dosyayı sonra yeniden seçebilirsiniz; kimse iki kez eklenmez.',
    },
    go: { en: 'Import the rest', tr: 'Diğerlerini aktar' },
  },

  columns: {
    title: { en: 'Columns', tr: 'Sütunlar' },
    hint: {
      en: 'Choose the field that each column fills. A column that is left out is stored nowhere.',
      tr: 'Her sütunun hangi alana aktarılacağını seçin. Aktarılmayan sütunlar hiçbir yerde saklanmaz.',
    },
    matched: {
      en: { one: '{{count}} column matched', other: '{{count}} columns matched' },
      tr: '{{count}} sütun eşleşti',
    },
    leftOut: { en: 'Left out: {{names}}', tr: 'Aktarılmayanlar: {{names}}' },
    none: { en: 'Leave out', tr: 'Aktarılmasın' },
    noHeading: { en: 'No heading', tr: 'Başlıksız sütun' },
    sheet: { en: 'Sheet “{{name}}”', tr: '“{{name}}” sayfası' },
    sample: { en: 'For example: {{text}}', tr: 'Örnek: {{text}}' },
  },
  dateOrder: {
    label: { en: 'Order in dates', tr: 'Tarih sırası' },
    change: { en: 'Change', tr: 'Değiştir' },
    choice: {
      dayFirst: { en: 'Day, month, year', tr: 'Gün, ay, yıl' },
      monthFirst: { en: 'Month, day, year', tr: 'Ay, gün, yıl' },
    },
    assumed: {
      dayFirst: {
        en: 'The birth dates can be read two ways. The day is taken first: 3/2 is 3 February.',
        tr: 'Doğum tarihleri iki türlü okunabiliyor. İlk sayı gün kabul edildi: 03.02, 3 Şubat demek.',
      },
      monthFirst: {
        en: 'The birth dates can be read two ways. The month is taken first: 3/2 is 2 March.',
        tr: 'Doğum tarihleri iki türlü okunabiliyor. İlk sayı ay kabul edildi: 03.02, 2 Mart demek.',
      },
    },
  },

  status: {
    running: { en: 'Importing', tr: 'Aktarılıyor' },
    done: { en: 'Import finished', tr: 'Aktarım tamamlandı' },
    stopped: { en: 'The import stopped early', tr: 'Aktarım yarıda kaldı' },
  },
  progress: { en: '{{done}} of {{total}}', tr: '{{done}} / {{total}} kişi' },
  mayClose: {
    en: 'You can close the app. The import goes on without it.',
    tr: 'Uygulamayı kapatsanız da aktarım devam eder.',
  },
  chooseAgain: {
    en: 'Choose the same file again to import the rest. Nobody is added twice.',
    tr: 'Kalanları aktarmak için aynı dosyayı yeniden seçin. Kimse iki kez eklenmez.',
  },
  outcome: {
    created: { en: { one: '{{count}} member added', other: '{{count}} members added' }, tr: '{{count}} üye eklendi' },
    updated: {
      en: { one: '{{count}} member updated', other: '{{count}} members updated' },
      tr: '{{count}} üyenin bilgileri güncellendi',
    },
    unchanged: { en: '{{count}} already here and unchanged', tr: '{{count}} kişi zaten kayıtlıydı, değişmedi' },
    refused: {
      en: '{{count}} not added, because another account had taken the address',
      tr: '{{count}} kişi eklenmedi; e-posta adresi başka bir hesapta kullanılıyor',
    },
  },
  toInvitations: { en: 'Go to invitations', tr: 'Davetlere geç' },

  field: {
    fullName: { en: 'Full name', tr: 'Ad soyad' },
    middleName: { en: 'Middle name', tr: 'İkinci ad' },
    lastName: { en: 'Last name', tr: 'Soyad' },
    email: { en: 'Email', tr: 'E-posta' },
    signInEmail: { en: 'Sign-in email', tr: 'Giriş e-postası' },
    phone: { en: 'Phone', tr: 'Telefon' },
    birthDate: { en: 'Birth date', tr: 'Doğum tarihi' },
    gender: { en: 'Gender', tr: 'Cinsiyet' },
    city: { en: 'City', tr: 'Şehir' },
    district: { en: 'District', tr: 'İlçe' },
    line: { en: 'Street address', tr: 'Açık adres' },
    postcode: { en: 'Postcode', tr: 'Posta kodu' },
    girths: { en: 'Bust-waist-hips', tr: 'Göğüs-bel-basen' },
    heightAndWeight: { en: 'Height/weight', tr: 'Boy/kilo' },
    jeans: { en: 'Jeans waist/length', tr: 'Kot bedeni/boyu' },
    hairAndEyes: { en: 'Hair/eyes', tr: 'Saç/göz' },
    cityAndDistrict: { en: 'City/district', tr: 'İl/ilçe' },
    talents: { en: 'What they do', tr: 'Çalışma alanı' },
    spokenLanguages: { en: 'Languages', tr: 'Diller' },
    skills: { en: 'Skills', tr: 'Yetenekler' },
    showreelUrl: { en: 'Showreel link', tr: 'Tanıtım videosu bağlantısı' },
    guardianName: { en: 'Guardian’s name', tr: 'Veli adı' },
    guardianPhone: { en: 'Guardian’s phone', tr: 'Veli telefonu' },
    guardianEmail: { en: 'Guardian’s email', tr: 'Veli e-postası' },
  },

  problem: {
    missing: {
      fullName: { en: 'The name is missing.', tr: 'Ad soyad eksik.' },
      email: {
        en: 'The email address is missing. Members sign in with it.',
        tr: 'E-posta adresi eksik. Üyeler bu adresle giriş yapar.',
      },
    },
    rounded: {
      en: 'Excel has rounded this number, and its last digits are lost. Type it again.',
      tr: 'Excel bu sayıyı yuvarlamış, son haneleri kaybolmuş. Yeniden yazın.',
    },
    lostLetters: {
      en: 'Some letters were lost when the file was saved. Type them again, or save the list as .xlsx.',
      tr: 'Dosya kaydedilirken bazı harfler kaybolmuş. Yeniden yazın ya da listeyi .xlsx olarak kaydedin.',
    },
    becameDate: {
      en: 'Excel has turned this size into a date. Type it again.',
      tr: 'Excel bu ölçüyü tarihe çevirmiş. Yeniden yazın.',
    },
    formulaError: {
      en: 'This cell holds an Excel error in place of its value.',
      tr: 'Bu hücrede değer yerine bir Excel hatası var.',
    },
    threeGirths: {
      en: 'Give bust, waist and hips together, such as 84-60-89.',
      tr: 'Göğüs, bel ve baseni birlikte yazın. Örnek: 84-60-89',
    },
    several: {
      en: 'This cell holds more than one. Choose which to keep.',
      tr: 'Bu hücreye birden fazlası yazılmış. Birini seçin.',
    },
    partialDate: { en: 'Give the day, the month and the year.', tr: 'Tarihi gün, ay ve yıl olarak yazın.' },
    noSuchDay: {
      dayFirst: {
        en: 'There is no such date. This column is read as day, month, year.',
        tr: 'Böyle bir tarih yok. Bu sütun gün, ay, yıl sırasıyla okunuyor.',
      },
      monthFirst: {
        en: 'There is no such date. This column is read as month, day, year.',
        tr: 'Böyle bir tarih yok. Bu sütun ay, gün, yıl sırasıyla okunuyor.',
      },
    },
    notOnList: { en: 'Not among the choices in Kulis: {{items}}.', tr: 'Seçenekler arasında yok: {{items}}.' },
    repeated: {
      en: 'This person is in the file twice ({{place}}).',
      tr: 'Bu kişi dosyada iki kez geçiyor ({{place}}).',
    },
    sharedAddress: {
      en: '{{name}} has this address too, and each person needs their own to sign in.',
      tr: 'Bu adresi kullanan başka biri var: {{name}}. Herkesin giriş adresi ayrı olmalı.',
    },
    otherAddress: {
      en: 'Suggestion: {{address}}, which most mail services deliver to the same mailbox.',
      tr: 'Öneri: {{address}} (çoğu e-posta servisinde aynı gelen kutusuna düşer).',
    },
  },

  refusal: {
    empty: { en: 'This file is empty.', tr: 'Bu dosya boş.' },
    tooLarge: {
      en: 'This file is over {{max}} MB. Remove its pictures, or save the list as CSV.',
      tr: 'Dosya {{max}} MB sınırını aşıyor. İçindeki fotoğrafları silin ya da listeyi CSV olarak kaydedin.',
    },
    tooManyRows: {
      en: 'This file has more than {{max}} rows. Split it, and import one part at a time.',
      tr: 'Dosyada {{max}} satırdan fazlası var. Listeyi bölüp parça parça aktarın.',
    },
    tooMuch: {
      en: 'This file holds far more than a list of members. Copy only the list into a new file, and choose that.',
      tr: 'Dosyanın içeriği bir üye listesi için fazla büyük. Yalnızca listeyi yeni bir dosyaya kopyalayıp onu seçin.',
    },
    oldExcel: {
      en: 'This is an old Excel file (.xls). Open it in Excel, and save it as .xlsx.',
      tr: 'Bu dosya eski Excel biçiminde (.xls). Excel ile açıp .xlsx olarak kaydedin.',
    },
    oldEncoding: {
      en: 'This CSV was saved in a form that spoils Turkish letters. Save the list as .xlsx or “CSV UTF-8”.',
      tr: 'Bu CSV, Türkçe harfleri bozan bir biçimde kaydedilmiş. Listeyi .xlsx ya da “CSV UTF-8” olarak kaydedin.',
    },
    locked: {
      en: 'This file is locked with a password. Save a copy without one, and choose that.',
      tr: 'Bu dosya şifreli. Şifresiz bir kopyasını kaydedip onu seçin.',
    },
    otherType: {
      en: 'This kind of file cannot be read. Save the list as Excel (.xlsx) or CSV.',
      tr: 'Bu dosya türü okunamıyor. Listeyi Excel (.xlsx) ya da CSV olarak kaydedin.',
    },
    damaged: {
      en: 'This file is damaged. Open it in Excel, and save it again as .xlsx.',
      tr: 'Bu dosya bozuk. Excel ile açıp yeniden .xlsx olarak kaydedin.',
    },
    openQuote: {
      en: 'A quotation mark in row {{line}} is out of place. Remove it, or save the list as .xlsx.',
      tr: '{{line}}. satırda fazladan bir tırnak işareti var. Onu silin ya da listeyi .xlsx olarak kaydedin.',
    },
    extraCells: {
      en: 'Row {{line}} has more cells than there are headings, perhaps because of a comma in a value. Save the list as .xlsx.',
      tr: '{{line}}. satırda başlıklardan daha çok hücre var; bir değerin içindeki virgül buna yol açmış olabilir. Listeyi .xlsx olarak kaydedin.',
    },
    noHeadings: {
      en: 'No column headings were found. Put a row such as “Name, Email, Phone” above the list, or use the template.',
      tr: 'Sütun başlıkları bulunamadı. Listenin üstüne “Ad soyad, E-posta, Telefon” gibi bir satır ekleyin ya da şablonu kullanın.',
    },
    nobody: {
      en: 'This file has headings, but nobody under them.',
      tr: 'Dosyada başlıklar var ama altında kimse yok.',
    },
  },
};
