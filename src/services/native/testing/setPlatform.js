import { Platform } from 'react-native';

const replacedProperties = [];

afterEach(() => {
  replacedProperties.splice(0).forEach(property => property.restore());
});

/** Changes `Platform.OS` until the end of the test. */
export function setPlatform(platform) {
  replacedProperties.push(jest.replaceProperty(Platform, 'OS', platform));
}
