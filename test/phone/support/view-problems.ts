// Finds, in a rendered tree, what a browser accepts and a phone does not.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

interface HostNode {
  type: string;
  props: Record<string, unknown>;
  children: (HostNode | string)[] | null;
}

const CSS_LENGTH = /^-?[\d.]+(?:px|r?em|d?v[hw])$|^calc\(|^(?:fit|min|max)-content$/;
const NATIVE_STYLE_VALUES: Record<string, unknown[]> = {
  display: ['flex', 'none', 'contents'],
  position: ['absolute', 'relative', 'static'],
  overflow: ['visible', 'hidden', 'scroll'],
};

function getText(node: HostNode | string): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join('');
}

function getName(node: HostNode) {
  return String(node.props['aria-label'] ?? node.props.accessibilityLabel ?? getText(node));
}

function isControl({ type, props }: HostNode) {
  return type === 'TextInput' || (props.accessible === true && props.onClick !== undefined);
}

function listStyleProblems({ props }: HostNode) {
  return Object.entries(StyleSheet.flatten(props.style as object) ?? {})
    .filter(([name, value]) => {
      if (value === undefined) return false;
      return CSS_LENGTH.test(String(value)) || NATIVE_STYLE_VALUES[name]?.includes(value) === false;
    })
    .map(([name, value]) => `The style ${name}: ${value} exists only in a browser`);
}

/** React Native's own components translate `aria-hidden`. The native view of an Expo module does not. */
function isAriaHiddenIgnored({ type, props }: HostNode) {
  const isExpoView = type.startsWith('ViewManagerAdapter_');
  return isExpoView && props['aria-hidden'] === true && props.accessibilityElementsHidden !== true;
}

function listNodeProblems(node: HostNode | string, ancestors: HostNode[]): string[] {
  if (typeof node === 'string') {
    return ancestors.at(-1)?.type === 'Text' ? [] : [`The string "${node}" is outside a Text`];
  }
  const problems = listStyleProblems(node);
  if (isControl(node) && getName(node) === '') problems.push('A control has no accessible name');
  if (isAriaHiddenIgnored(node)) problems.push(`${node.type} ignores aria-hidden`);
  // VoiceOver treats an accessible view as one element, and cannot reach its children.
  if (isControl(node) && ancestors.some(({ props }) => props.accessible === true)) {
    problems.push(`The control "${getName(node)}" is inside another accessible view`);
  }
  const path = [...ancestors, node];
  return [...problems, ...(node.children ?? []).flatMap((child) => listNodeProblems(child, path))];
}

export function listViewProblems() {
  const roots: HostNode[] = [screen.toJSON() ?? []].flat();
  return roots.flatMap((root) => listNodeProblems(root, []));
}
