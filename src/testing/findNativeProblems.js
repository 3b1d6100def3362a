import { StyleSheet } from 'react-native';

// Style values that react-native-web passes to CSS and that a phone rejects or ignores.
const CSS_VALUE_PATTERN =
  /^-?[\d.]+(px|r?em|vh|vw)$|^(calc|var)\(|^(fixed|sticky|grid|block|inline.*|(fit|max|min)-content)$/;
const CSS_ONLY_STYLE_PATTERN =
  /^(animation\w+|transition\w+|background(Image)?|backdropFilter|grid\w*|overflow(X|Y|Wrap)|textOverflow|touchAction|visibility|whiteSpace|wordBreak)$/;
const DOM_ELEMENT_PATTERN = /^[a-z]/;
const TEXT_ELEMENT_PATTERN = /Text/;

function findStyleProblems({ type, props }) {
  return Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(
      ([name, value]) =>
        CSS_ONLY_STYLE_PATTERN.test(name) || CSS_VALUE_PATTERN.test(value),
    )
    .map(
      ([name, value]) =>
        `<${type}> has the browser-only style ${name}=${value}`,
    );
}

function findNodeProblems(node, parentType) {
  if (typeof node === 'string') {
    const isInText = TEXT_ELEMENT_PATTERN.test(parentType);
    return isInText
      ? []
      : [`the text "${node}" is inside <${parentType}>, not <Text>`];
  }
  return [
    ...(DOM_ELEMENT_PATTERN.test(node.type)
      ? [`<${node.type}> is a DOM element`]
      : []),
    ...findStyleProblems(node),
    ...(node.children ?? []).flatMap(child =>
      findNodeProblems(child, node.type),
    ),
  ];
}

/** Returns a message for each part of `tree`, a result of `toJSON`, that works only in a browser. */
export function findNativeProblems(tree) {
  return [tree ?? []].flat().flatMap(node => findNodeProblems(node, 'Root'));
}
