// The weights of the ranking. A result's score is its importance minus these costs.

export const COSTS = {
  // How a typed word matches a word of the name.
  synonym: 0.08,
  /** A prefix before the last word, which is unlikely to be unfinished. */
  innerPrefix: 0.55,

  firstTypo: 0.9,
  furtherTypo: 0.4,
  respacing: 0.1,

  // Typed words that are not in the name.
  categoryWord: 0.15,
  locationWord: 0.3,
  fillerWord: 0.2,
  unfinishedFillerWord: 0.9,
  /** Added when a location or filler word precedes the name. */
  leadingContext: 0.5,
  extraStopWord: 0.25,
  unknownOptionalWord: 0.25,
  unknownWord: 1.2,

  // Words of the name that were not typed.
  missingWord: 0.12,
  missingCommonWord: 0.04,
  missingStopWord: 0.01,
  missingFirstWord: 0.1,
  onlyGenericWords: 0.4,

  wordGap: 0.02,
  wordInversion: 0.12,
  /** High, or every acronym would win on its first letter. */
  alternativeName: 0.4,

  // Addresses and intersections.
  otherNumberSuffix: 0.1,
  interpolatedNumber: 0.3,
  unknownNumber: 0.42,
  unusualReading: 0.5,
  missingConnector: 0.15,
  fillerAsSubject: 0.2,

  perDistanceDoubling: 0.09,
  /** Above `unknownNumber`: an estimate in the named town beats a match elsewhere. */
  outsideRegion: 0.45,
  perKmFromLandmark: 0.5,

  // These order the results, but do not select them.
  unfinishedWord: 0.25,
  unfinishedName: 0.12,
  /** Cancels most of `alternativeName` once the last word is whole. */
  wholeAlternativeName: -0.32,
};

export const IMPORTANCE_WEIGHT = 0.6;

/** A match is a guess if one of its words costs this much. */
export const MIN_GUESS_COST = 0.5;
