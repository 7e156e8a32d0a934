import { useCallback, useState } from 'react';

/** A view's `{ x, y, width, height }`, all 0 until it is measured, and the `onLayout` that measures it. */
export function useLayout() {
  const [layout, setLayout] = useState({ x: 0, y: 0, width: 0, height: 0 });
  return [layout, useCallback((event) => setLayout(event.nativeEvent.layout), [])];
}
