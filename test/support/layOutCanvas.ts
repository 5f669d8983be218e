import { fireEvent, screen } from '@testing-library/react-native';

/** Jest lays nothing out. The diagram, and after it the panes' contents, appear once the canvas has a size. */
export function layOutCanvas(): void {
  fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout: { width: 600, height: 800 } } });
}
