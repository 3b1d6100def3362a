const KM_PER_DEGREE = 111.32;

/** Returns an equirectangular projection that fits `camera.radiusKm` into the shorter side. */
export function createProjection(camera, size) {
  const pixelsPerKm = Math.min(size.width, size.height) / (2 * camera.radiusKm);
  const pixelsPerLat = pixelsPerKm * KM_PER_DEGREE;
  const pixelsPerLng = pixelsPerLat * Math.cos((camera.lat * Math.PI) / 180);
  return {
    projectCoordinate: ({ lat, lng }) => ({
      x: size.width / 2 + (lng - camera.lng) * pixelsPerLng,
      y: size.height / 2 - (lat - camera.lat) * pixelsPerLat,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: camera.lat - (y - size.height / 2) / pixelsPerLat,
      lng: camera.lng + (x - size.width / 2) / pixelsPerLng,
    }),
  };
}
