import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  /** 0 until the view has been laid out. */
  width: number;
  handleLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutWidth(): LayoutWidth {
  const [width, setWidth] = useState(0);
  return { width, handleLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
