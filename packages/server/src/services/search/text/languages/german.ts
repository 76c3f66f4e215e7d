import type { LanguageTable } from './languageTable.ts';

export const GERMAN: LanguageTable = {
  genericWords: `straße/str platz/pl gasse/g weg allee ring damm ufer chaussee/ch brücke/br
    nord/n süd/s ost/o west/w sankt/st doktor/dr professor/prof bürgermeister/bgm`,
  synonyms:
    'und/& hauptbahnhof/hbf bahnhof/bf/bhf universität/uni krankenhaus/kh',
  stopWords:
    'der die das dem den des am an im in auf zum zur zu bei beim von vom und & nr',
  connectors: 'und ecke',
  proximityWords: 'nahe bei beim neben gegenuber',
  unitWords: 'wohnung whg etage stock og top tür stiege',
  numberWords:
    'erste/eins zweite/zwei dritte/drei vierte/vier fünfte/fünf sechste/sechs siebte/sieben achte/acht neunte/neun zehnte/zehn',
  ordinalSuffixes: 'te ter ten',
  compoundSuffixes: `straße str platz gasse weg allee ring damm ufer chaussee brücke
    bahnhof bhf kirche klinikum klinik krankenhaus museum stadion`,
  // "Müller" and "Mueller" both become "muller".
  foldSpelling: word => word.replace(/([aou])e/g, '$1'),
  categoryWords: {
    airport: 'flughafen',
    station: 'bahnhof haltestelle sbahn sbahnhof ubahn ubahnhof',
    ferry: 'fähre',
    busStation: 'bus busbahnhof zob',
    hospital: 'krankenhaus klinik spital',
    stadium: 'stadion',
    university: 'universität hochschule',
    mall: 'einkaufszentrum',
    cinema: 'kino',
    beach: 'strand',
    library: 'bibliothek bücherei',
    school: 'schule',
    restaurant: 'gaststätte',
    bar: 'kneipe',
    supermarket: 'supermarkt',
    pharmacy: 'apotheke',
    clinic: 'arzt praxis',
    dentist: 'zahnarzt',
    church: 'kirche',
    police: 'polizei',
    fuel: 'tankstelle',
    townHall: 'rathaus',
    gym: 'fitnessstudio',
  },
};
