import { screen } from '@testing-library/react-native';
import { StyleSheet, type TextStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { TOUCH_TARGET_SIZE } from '../../src/ui/theme';

const STATE_BY_ROLE: Readonly<Partial<Record<string, 'checked' | 'selected'>>> = {
  switch: 'checked',
  checkbox: 'checked',
  radio: 'checked',
  tab: 'selected',
};

function isHostElement(element: ReactTestInstance): boolean {
  return typeof element.type === 'string';
}

function listHostChildren(element: ReactTestInstance): ReactTestInstance[] {
  return element.children
    .filter((child) => typeof child !== 'string')
    .flatMap((child) => (isHostElement(child) ? [child] : listHostChildren(child)));
}

function getStyle({ props }: ReactTestInstance): TextStyle {
  return StyleSheet.flatten(props.style) ?? {};
}

function getPoints(length: unknown): number {
  return typeof length === 'number' ? length : 0;
}

/** Returns a lower bound on the height in points. It is derived from styles, as jest runs no layout. */
function computeMinimumHeight(element: ReactTestInstance): number {
  const style = getStyle(element);
  const childHeights = listHostChildren(element)
    .filter((child) => getStyle(child).position !== 'absolute')
    .map(computeMinimumHeight);
  const contentHeight =
    style.flexDirection === 'row'
      ? Math.max(0, ...childHeights)
      : childHeights.reduce((sum, height) => sum + height, 0);
  const padding = style.paddingVertical ?? style.padding;
  const paddedHeight =
    (style.lineHeight ?? contentHeight) +
    getPoints(style.paddingTop ?? padding) +
    getPoints(style.paddingBottom ?? padding);
  return Math.max(getPoints(style.height ?? paddedHeight), getPoints(style.minHeight));
}

function listViolations(control: ReactTestInstance): string[] {
  const { accessibilityLabel, accessibilityRole, accessibilityState, hitSlop } = control.props;
  const role = control.props.role ?? accessibilityRole;
  const stateName = STATE_BY_ROLE[role];
  const minimumSize = TOUCH_TARGET_SIZE - 2 * getPoints(hitSlop);
  const height = computeMinimumHeight(control);
  const { width } = getStyle(control);

  return [
    !role && 'has no role',
    !accessibilityLabel && 'has no label',
    stateName && accessibilityState?.[stateName] === undefined && `has no ${stateName} state`,
    height < minimumSize && `is ${height} pt high`,
    typeof width === 'number' && width < minimumSize && `is ${width} pt wide`,
  ]
    .filter((violation) => typeof violation === 'string')
    .map((violation) => `${role} "${accessibilityLabel}" ${violation}`);
}

function listControls(root: ReactTestInstance): ReactTestInstance[] {
  const controls = root.findAll(
    (element) =>
      isHostElement(element) &&
      element.props.onClick !== undefined &&
      element.props.accessible !== false,
  );
  if (controls.length === 0) {
    throw new Error('root contains no pressable');
  }
  return controls;
}

/** Unlike Testing Library's check, this ignores `accessibilityViewIsModal`, as Android does. */
function hasHiddenAncestor({ parent }: ReactTestInstance): boolean {
  return parent !== null && (parent.props['aria-hidden'] === true || hasHiddenAncestor(parent));
}

/**
 * Describes each mounted pressable that lacks a role, a label, its state or a 44 pt target.
 * Pressables with `accessible={false}`, such as a scrim, duplicate another control and are skipped.
 */
export function findControlViolations(): string[] {
  return listControls(screen.UNSAFE_root).flatMap(listViolations);
}

/** Returns the label of each pressable outside `overlay` that a screen reader can still reach. */
export function listExposedControlLabels(overlay: ReactTestInstance): string[] {
  const overlayControls = listControls(overlay);
  return listControls(screen.UNSAFE_root)
    .filter((control) => !overlayControls.includes(control) && !hasHiddenAncestor(control))
    .map(({ props }) => props.accessibilityLabel);
}
