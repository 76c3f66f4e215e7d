// Small towns in several languages and scripts.
export const CHAIN_HOTEL = { name: 'Hotel Europa', tourism: 'hotel' };

// Each town is followed by the queries that must find each label first.
export const TOWNS = [
  [
    {
      name: 'Villaclara',
      country: 'ES',
      languages: ['es'],
      origin: { lat: 40, lon: -4 },
      crossStreet: 'Paseo del Río',
      streets: {
        'Calle de Núñez de Balboa': ['5', '12'],
        'Avenida de la Constitución': [
          '12',
          { name: 'Las Delicias', railway: 'station' },
        ],
        'Calle 2 de Mayo': ['7', CHAIN_HOTEL],
        'Plaza de Santa Ana': ['2'],
        'Calle de Alfonso XIII': ['8'],
        'Carrera 7': ['32-16'],
      },
    },
    {
      'Calle de Núñez de Balboa 5': [
        'c/ nunez de balboa 5',
        'nuñez balboa, 5, 3º B, 28001 Villaclara, España',
        'Calle Núñez de Balboa nº 5',
        'nunez de balboa #5',
        'Calle de Núñez de Balboa, 5 - Centro, Villaclara',
      ],
      'Avenida de la Constitución 12': [
        'avda. constitucion 12',
        '12 av de la constitución',
      ],
      'Calle 2 de Mayo 7': ['dos de mayo 7', 'calle 2 de mayo 7'],
      'Plaza de Santa Ana': ['pza sta ana'],
      'Calle de Alfonso XIII': ['alfonso 13', 'alfonso trece'],
      'Carrera 7 32-16': ['cra 7 # 32-16'],
      'Las Delicias': ['estación de delicias', 'delicias station'],
      'Avenida de la Constitución & Paseo del Río': [
        'constitucion con rio',
        'constitución esq. pº del río',
      ],
    },
  ],
  [
    {
      name: 'Bellerive',
      country: 'FR',
      languages: ['fr'],
      origin: { lat: 47, lon: 2 },
      crossStreet: 'Quai des Sœurs',
      streets: {
        'Rue de l’Église': ['12', '12 bis'],
        'Boulevard Saint-Étienne': [
          '3',
          { name: 'Les Aubrais', railway: 'station' },
        ],
        'Avenue Jeanne d’Arc': [
          '8',
          { name: 'L’Étoile d’Or', amenity: 'restaurant' },
        ],
        'Place du 8 Mai 1945': ['4', CHAIN_HOTEL],
        'Rond-Point du 19 Mars': [],
      },
    },
    {
      '12 Rue de l’Église': [
        "12, rue de l'eglise",
        '12 r eglise',
        '12 rue de leglise',
        '12 rue de l église 45000 Bellerive France',
      ],
      '12 bis Rue de l’Église': ['12bis rue de l’église', '12 bis eglise'],
      '3 Boulevard Saint-Étienne': ['3 bd st etienne'],
      'Avenue Jeanne d’Arc': ['av jeanne darc'],
      '4 Place du 8 Mai 1945': ['4 pl du huit mai', '4 place du 8 mai 1945'],
      'L’Étoile d’Or': ['etoile d or', 'letoile', 'letoile dor'],
      'Quai des Sœurs': ['quai des soeurs'],
      'Rond-Point du 19 Mars': ['rd pt du dix-neuf mars'],
      'Les Aubrais': ['gare des aubrais'],
    },
  ],
  [
    {
      name: 'Grünstetten',
      country: 'DE',
      languages: ['de'],
      origin: { lat: 50, lon: 10 },
      crossStreet: 'Berliner Straße',
      streets: {
        Hauptstraße: [
          '12',
          '12a',
          '14-16',
          { name: 'Grünstetten Hauptbahnhof', railway: 'station' },
        ],
        Müllerweg: ['3', { name: 'Hauptschule', amenity: 'school' }],
        'Karl-Marx-Allee': [
          '90',
          { name: 'Universitätsklinikum', amenity: 'hospital' },
        ],
        'Straße des 17. Juni': ['5'],
      },
    },
    {
      'Hauptstraße 12': [
        'hauptstrasse 12',
        'Hauptstr.12',
        'haupt str 12',
        'HAUPTSTRAẞE 12',
        'huaptstraße 12',
        'haupsttraße 12',
        'hauptstrase 12',
        'Hauptstr. 12 D-97070 Grünstetten',
        'Hauptstr. 12, 97070 Grünstetten, Deutschland',
      ],
      'Hauptstraße 12A': ['hauptstr 12 a', 'hauptstr12a'],
      'Hauptstraße 14-16': ['hauptstr 14-16', 'hauptstr 14'],
      Hauptstraße: ['hauptst', 'huaptst', 'hauptstra', 'hauptstras'],
      'Müllerweg 3': ['muellerweg 3', 'mullerweg 3', 'müller weg 3'],
      'Karl-Marx-Allee 90': ['karl marx allee 90', 'karlmarxallee 90'],
      'Straße des 17. Juni 5': ['str des 17 juni 5'],
      'Berliner Straße': ['berlinerstr'],
      Universitätsklinikum: ['uniklinik'],
      'Grünstetten Hauptbahnhof': ['hbf', 'gruenstetten hbf', 'bahnhof'],
      'Hauptstraße & Berliner Straße': ['hauptstr ecke berliner'],
    },
  ],
  [
    {
      name: 'Бяла Река',
      country: 'BG',
      languages: ['bg'],
      origin: { lat: 42, lon: 25 },
      crossStreet: 'булевард Свобода',
      streets: {
        'улица Иван Вазов': ['15', '15Б', '17 к1', '17 к4'],
        'улица Липа': [
          {
            name: 'Народен театър',
            'name:en': 'National Theatre',
            amenity: 'theatre',
          },
        ],
      },
    },
    {
      'улица Иван Вазов 15': [
        'ИВАН ВАЗОВ 15',
        'ул. Иван Вазов 15',
        'иван вазво 15',
        'Бяла Река, ул. Иван Вазов, д. 15',
        'ул. „Иван Вазов“ № 15',
      ],
      'улица Иван Вазов 17 к4': ['вазов 17к4', 'Иван Вазов 17 к4'],
      'улица Иван Вазов 15Б': ['вазов 15б'],
      'Народен театър': ['народ', 'national theatre'],
    },
  ],
  [
    {
      name: '青川',
      country: 'TW',
      languages: ['zh'],
      origin: { lat: 24, lon: 121 },
      crossStreet: '和平路',
      streets: {
        中山北路: ['12', { name: '青川市立美術館', tourism: 'museum' }],
        北山中路: ['12'],
      },
    },
    {
      '中山北路 12': ['中山北路12', '中山北路１２號'],
      北山中路: ['北山中'],
      青川市立美術館: ['美術館'],
    },
  ],
];
