import type { LanguageTable } from './languageTable.ts';

export const SPANISH: LanguageTable = {
  genericWords: `calle/c/cl/cll avenida/av/avda/ave/avd paseo/p/po/pso plaza/pl/pza/plza
    carretera/ctra/carr carrera/cra/kr camino/cno/cmno bulevar/blvr/blvd calzada/calz callejón/cjón
    glorieta/gta pasaje/pje/psje ronda/rda rambla/rbla travesía/trav/trva diagonal/dg privada/priv
    prolongación/prol urbanización/urb colonia/col norte/n/nte sur/s este/e oeste/o oriente/ote
    poniente/pte san/s santa/sta santo/sto doctor/dr general/gral presidente/pdte don/d doña/dña`,
  synonyms:
    'y/& nuestra/ntra señora/sra francisco/fco estación/est universidad/univ',
  stopWords: 'el la los las de del al a en y & con no n num número',
  connectors: 'y con esquina esq cruce',
  proximityWords: 'cerca junto frente',
  unitWords:
    'piso puerta pta apartamento apto departamento depto dpto interior int oficina',
  numberWords: `primera/primero/uno segunda/segundo/dos tercera/tercero/tres cuarta/cuarto/cuatro
    quinta/quinto/cinco sexta/sexto/seis séptima/séptimo/siete octava/octavo/ocho novena/noveno/nueve
    décima/décimo/diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte`,
  ordinalSuffixes: 'a o ra ro er da do ta to ma mo va vo na no',
  categoryWords: {
    airport: 'aeropuerto',
    station: 'estación tren',
    busStation: 'estación terminal autobuses',
    hospital: 'urgencias',
    stadium: 'estadio',
    university: 'universidad',
    museum: 'museo',
    theater: 'teatro',
    hotel: 'hostal',
    mall: 'centro comercial mercado',
    cinema: 'cine',
    park: 'parque jardín',
    beach: 'playa',
    library: 'biblioteca',
    school: 'escuela colegio',
    restaurant: 'restaurante',
    cafe: 'cafetería',
    supermarket: 'supermercado',
    pharmacy: 'farmacia',
    clinic: 'clínica',
    dentist: 'dentista',
    church: 'iglesia parroquia',
    police: 'policía comisaría',
    postOffice: 'correos',
    fuel: 'gasolinera',
    townHall: 'ayuntamiento',
    bank: 'banco',
    gym: 'gimnasio',
  },
};
