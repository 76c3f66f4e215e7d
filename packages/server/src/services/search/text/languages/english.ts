import type { LanguageTable } from './languageTable.ts';

const UNIT_ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const ORDINALS_FROM_20 = 'twent thirt fort fift sixt sevent eight ninet'
  .split(' ')
  .flatMap(stem => [
    `${stem}ieth`,
    ...UNIT_ORDINALS.map(ordinal => `${stem}y${ordinal}`),
  ]);

export const ENGLISH: LanguageTable = {
  genericWords: `street/st/str avenue/ave/av road/rd boulevard/blvd/bvd/boul drive/dr lane/ln
    place/pl court/ct/crt crescent/cres/cr terrace/ter/terr/tce square/sq highway/hwy
    parkway/pkwy/pky expressway/expy freeway/fwy circle/cir close/cl way/wy alley/aly trail/trl
    parade/pde esplanade/esp plaza/plz route/rte causeway/cswy turnpike/tpke crossing/xing
    north/n south/s east/e west/w northeast/ne northwest/nw southeast/se southwest/sw
    saint/st mount/mt fort/ft doctor/dr junior/jr`,
  synonyms: `and/& station/stn/sta center/centre/ctr theater/theatre harbor/harbour gray/grey
    international/intl national/natl university/univ/uni building/bldg heights/hts gardens/gdns
    grove/gr point/pt park/pk bridge/br market/mkt mountain/mtn company/co department/dept`,
  stopWords: 'the a an of and & at in on by for to near no',
  connectors: 'and n at x corner cnr intersection',
  proximityWords: 'near by beside opposite next close across outside',
  unitWords: 'apartment apt unit suite ste flat floor fl room rm',
  numberWords: `first/one second/two third/three fourth/four fifth/five sixth/six seventh/seven
    eighth/eight ninth/nine tenth/ten eleventh/eleven twelfth/twelve thirteenth fourteenth
    fifteenth sixteenth seventeenth eighteenth nineteenth ${ORDINALS_FROM_20.join(' ')}`,
  ordinalSuffixes: 'st nd rd th',
  categoryWords: {
    airport: 'airport',
    terminal: 'terminal',
    station: 'station train rail railway subway metro',
    ferry: 'ferry terminal',
    busStation: 'bus coach station',
    hospital: 'hospital emergency',
    stadium: 'stadium arena',
    university: 'university college campus',
    museum: 'museum gallery',
    theater: 'theater',
    hotel: 'hotel',
    mall: 'mall shopping',
    cinema: 'cinema movies theater',
    park: 'park',
    beach: 'beach',
    library: 'library',
    school: 'school',
    restaurant: 'restaurant',
    cafe: 'cafe coffee shop',
    bar: 'bar pub',
    supermarket: 'supermarket grocery store',
    pharmacy: 'pharmacy drugstore chemist',
    clinic: 'clinic',
    dentist: 'dentist',
    church: 'church',
    police: 'police station',
    postOffice: 'post office',
    fuel: 'gas petrol station',
    townHall: 'city town hall',
    bank: 'bank',
    gym: 'gym',
  },
};
