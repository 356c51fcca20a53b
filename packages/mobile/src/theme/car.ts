// Tokens of the car display.

export const carSizes = {
  /** Side of each arrow image, in pixels. */
  arrowImagePixels: 144,
  /** CarPlay allows at most 50 pt for a maneuver's arrow, and 18 pt for a lane's. */
  maneuverArrow: 48,
  laneArrow: 18,
};

/** The camera's zoom while there is no route. */
export const CAR_IDLE_ZOOM = 15.5;

/** The smallest CarPlay display is 240 pt high. */
export const CAR_GAUGE_SCALE = 0.8;
