// Valhalla's query-time configuration. It refuses to start without the
// sections for services that Evenfare never calls, so those hold minimal values.
const MAX_SNAP_DISTANCE_M = 300;
const MAX_ROUTE_DISTANCE_M = 1_000_000;
const MAX_MATRIX_DISTANCE_M = 30_000;

/** The most that a request may widen the search for a location's road. */
export const WIDEST_SNAP = { radius: 200, minimum_reachability: 500 };

const HIERARCHY_LIMITS = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
};

// The defaults suit a continent. A city needs smaller preallocated buffers, and
// less extra searching (`threshold_delta`, `max_iterations`) once a path is found.
const PATH_SEARCH = {
  max_reserved_labels_count_astar: 50_000,
  max_reserved_labels_count_bidir_astar: 50_000,
  max_reserved_labels_count_dijkstras: 20_000,
  max_reserved_labels_count_bidir_dijkstras: 20_000,
  bidirectional_astar: {
    threshold_delta: 120,
    hierarchy_limits: HIERARCHY_LIMITS,
  },
  unidirectional_astar: { hierarchy_limits: HIERARCHY_LIMITS },
  // timedistancematrix is faster, but overestimates some short trips severalfold.
  source_to_target_algorithm: 'costmatrix',
  costmatrix: {
    allow_second_pass: true,
    max_iterations: 800,
    max_reserved_locations: 4,
    hierarchy_limits: HIERARCHY_LIMITS,
  },
};

const UNUSED_SERVICE_LIMITS = {
  pedestrian: {
    max_distance: 0,
    max_locations: 0,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
    min_multimodal_walking_distance: 0,
    max_multimodal_walking_distance: 0,
  },
  centroid: { max_distance: 0, max_locations: 0 },
  isochrone: {
    max_contours: 0,
    max_time_contour: 0,
    max_distance: 0,
    max_locations: 0,
    max_distance_contour: 0,
  },
  skadi: { max_shape: 0, min_resample: 0 },
  trace: {
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_exclude_polygons_vertices: 0,
  max_timedep_distance: 0,
};

const UNUSED_MAP_MATCHING = {
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};

export function createRouterConfig(archivePath: string) {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_extract: archivePath,
      use_simple_mem_cache: true,
      max_cache_size: 10_000_000,
    },
    loki: {
      actions: ['route', 'sources_to_targets', 'locate'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: MAX_SNAP_DISTANCE_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: PATH_SEARCH,
    meili: UNUSED_MAP_MATCHING,
    service_limits: {
      ...UNUSED_SERVICE_LIMITS,
      auto: {
        max_distance: MAX_ROUTE_DISTANCE_M,
        max_locations: 20,
        max_matrix_distance: MAX_MATRIX_DISTANCE_M,
        max_matrix_location_pairs: 2500,
      },
      max_radius: WIDEST_SNAP.radius,
      max_reachability: WIDEST_SNAP.minimum_reachability,
    },
  };
}
