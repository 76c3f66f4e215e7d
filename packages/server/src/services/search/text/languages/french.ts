import type { LanguageTable } from './languageTable.ts';

export const FRENCH: LanguageTable = {
  genericWords: `rue/r avenue/av/ave boulevard/bd/boul/blvd/bld place/pl chemin/ch/chem route/rte
    allée/all impasse/imp quai/qu cours/crs passage/pass square/sq faubourg/fbg/fg promenade/prom
    esplanade/esp montée/mtée résidence/rés nord/n sud/s est/e ouest/o saint/st sainte/ste
    docteur/dr général/gal/gén maréchal/mal président/pdt mont/mt`,
  synonyms:
    'et/& porte/pte centre/ctre université/univ grand/gd grande/gde rond/rd point/pt',
  stopWords: 'le la les l de du des d à au aux en sur et & no',
  connectors: 'et angle coin',
  proximityWords: 'pres proche face cote',
  unitWords: 'appartement appt app apt étage bâtiment bât escalier bureau',
  numberWords: `premier/première deuxième/deux troisième/trois quatrième/quatre cinquième/cinq
    sixième/six septième/sept huitième/huit neuvième/neuf dixième/dix onzième/onze douzième/douze
    treizième/treize quatorzième/quatorze quinzième/quinze seizième/seize dixseptième/dixsept
    dixhuitième/dixhuit dixneuvième/dixneuf vingtième/vingt`,
  ordinalSuffixes: 'e er re ère ème ième',
  categoryWords: {
    airport: 'aéroport',
    terminal: 'aérogare',
    station: 'gare',
    busStation: 'gare routière bus',
    hospital: 'hôpital urgences',
    stadium: 'stade',
    university: 'université',
    museum: 'musée',
    theater: 'théâtre',
    mall: 'centre commercial marché',
    park: 'parc jardin',
    beach: 'plage',
    library: 'bibliothèque',
    school: 'école lycée collège',
    supermarket: 'supermarché',
    pharmacy: 'pharmacie',
    clinic: 'clinique',
    dentist: 'dentiste',
    church: 'église',
    police: 'commissariat gendarmerie',
    postOffice: 'poste',
    fuel: 'station service',
    townHall: 'mairie',
    bank: 'banque',
  },
};
