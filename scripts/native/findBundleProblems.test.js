const { findBundleProblems } = require('./findBundleProblems');

function findProblemsWithModule(modulePath) {
  return findBundleProblems({
    modulePaths: ['/index.js', modulePath],
    byteCount: 1000,
  });
}

test.each([
  '/dev/fakeBilling.js',
  '/src/testing/createFakeServices.js',
  '/node_modules/react-native-web/dist/index.js',
])('reports the module %s', modulePath => {
  expect(findProblemsWithModule(modulePath)).toEqual([
    `contains the development module ${modulePath}`,
  ]);
});

test('accepts a dev directory inside a library', () => {
  expect(findProblemsWithModule('/node_modules/library/dev/index.js')).toEqual(
    [],
  );
});

test('reports bytecode above 8 MB', () => {
  expect(
    findBundleProblems({ modulePaths: ['/index.js'], byteCount: 8_000_001 }),
  ).toEqual(['byteCount=8000001 exceeds the limit of 8000000']);
});

test('reports module paths in an unknown format', () => {
  expect(
    findBundleProblems({ modulePaths: ['index.js'], byteCount: 1000 }),
  ).toEqual(['its source map does not list /index.js']);
});
