// Start points for the simulated car.

export const DEMO_POSES = {
  pocitos: { name: 'Pocitos', lat: -34.9157, lng: -56.1487, headingDeg: 20 },
  tresCruces: {
    name: 'Tres Cruces',
    lat: -34.894,
    lng: -56.1664,
    headingDeg: 180,
  },
  plazaIndependencia: {
    name: 'Plaza Independencia',
    lat: -34.9061,
    lng: -56.2005,
    headingDeg: 270,
  },
  airport: { name: 'Airport', lat: -34.8383, lng: -56.0165, headingDeg: 220 },
  zurich: {
    name: 'Zurich (no camera alerts)',
    lat: 47.3769,
    lng: 8.5417,
    headingDeg: 0,
  },
};
