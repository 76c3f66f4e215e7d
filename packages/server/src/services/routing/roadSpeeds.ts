// Typical daytime speeds in km/h, in Valhalla's `default_speeds_config` format.
// They replace speed limits, which traffic in a city rarely reaches. Valhalla
// picks a table by road density and adds time for turns and traffic signals.
// Array order: motorway, trunk, primary, secondary, tertiary, unclassified,
// residential, service.
const MINOR_ROAD_SPEEDS = {
  link_exiting: [50, 40, 35, 30, 25],
  link_turning: [45, 35, 25, 22, 20],
  roundabout: [30, 28, 25, 22, 20, 18, 16, 12],
  driveway: 10,
  alley: 10,
  parking_aisle: 10,
  'drive-through': 8,
};

export const ROAD_SPEEDS = [
  {
    urban: { way: [70, 42, 34, 31, 27, 22, 20, 12], ...MINOR_ROAD_SPEEDS },
    suburban: { way: [80, 50, 39, 35, 30, 25, 22, 14], ...MINOR_ROAD_SPEEDS },
    rural: { way: [90, 65, 48, 42, 36, 30, 25, 15], ...MINOR_ROAD_SPEEDS },
  },
];
