import { act, screen } from '@testing-library/react-native';

/** Jest lays nothing out, so this tells every view that asks that it has one size. */
export function layOut({ width = 358, height = 300 } = {}) {
  const views = screen.root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } };
  return act(async () => views.forEach(({ props }) => props.onLayout(event)));
}
