import { screen } from '@testing-library/react-native';

const views = (root) => root.findAll((node) => typeof node.type === 'string');

/**
 * Watches what is drawn from now on. React gives a view new props whenever the component that
 * draws it produces it anew, so a view whose props are the same object was left alone.
 */
export function watchRedraws() {
  const before = new Set(views(screen.UNSAFE_root).map(({ props }) => props));
  const redrawnIn = (root) => views(root).filter(({ props }) => !before.has(props));
  return {
    views: () => redrawnIn(screen.UNSAFE_root).length,
    tileIds: () =>
      screen
        .getAllByTestId(/^cell /, { includeHiddenElements: true })
        .filter((cell) => redrawnIn(cell).some((view) => view !== cell))
        .map(({ props }) => props.testID.replace('cell ', '')),
    outside: (element) => redrawnIn(screen.UNSAFE_root).length - redrawnIn(element).length,
  };
}
