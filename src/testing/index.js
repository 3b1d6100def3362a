export { apiFailure, mockApi, networkFailure } from './mockApi';
export { renderComponent, renderScreen } from './render';
export { buildUser, setOnline, signInAs } from './session';
