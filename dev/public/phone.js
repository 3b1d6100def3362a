/**
 * Makes the page behave like a phone before the app loads. Query parameters:
 * `apiUrl`, and for the first load only `token`, `signOut` and `language`.
 */
(function setUpPhone() {
  const options = Object.fromEntries(new URLSearchParams(location.search));
  const apiUrl = options.apiUrl ?? `http://${location.hostname}:8000`;
  window.posyLaunchOptions = { ...options, apiUrl };
  history.replaceState(null, '', `?${new URLSearchParams({ apiUrl })}`);

  // A phone has no address bar, so a reload must launch the app on its first screen.
  history.pushState = history.replaceState = history.go = () => {};

  // Without this API, NetInfo listens to the online and offline events.
  delete Navigator.prototype.connection;
})();
