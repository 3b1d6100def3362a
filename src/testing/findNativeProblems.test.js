import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { findNativeProblems } from './findNativeProblems';

function findProblems(element) {
  return findNativeProblems(render(element).toJSON());
}

test('accepts text inside Text', () => {
  expect(findProblems(<Text style={{ width: '50%' }}>Hello</Text>)).toEqual([]);
});

test('reports a number that a condition leaves outside Text', () => {
  const count = 0;

  expect(findProblems(<View>{count && <Text>Hello</Text>}</View>)).toEqual([
    'the text "0" is inside <View>, not <Text>',
  ]);
});

test.each([
  ['height', '100vh'],
  ['position', 'fixed'],
  ['whiteSpace', 'nowrap'],
])('reports the style %s=%s', (name, value) => {
  expect(findProblems(<View style={{ [name]: value }} />)).toEqual([
    `<View> has the browser-only style ${name}=${value}`,
  ]);
});

test('reports a DOM element', () => {
  expect(findProblems(<div />)).toEqual(['<div> is a DOM element']);
});
