let services = null;

export function setServices(nextServices) {
  services = nextServices;
}

/** The `services` prop of `App`, for code that runs outside React. */
export function getServices() {
  return services;
}
