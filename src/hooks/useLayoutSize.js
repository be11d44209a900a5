import { useCallback, useState } from 'react';

/** Returns `[size, handleLayout]`. `size` is null until the view with that `onLayout` is laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen under another one can report a width of 0; keep its last real size.
    if (width > 0) {
      setSize((current) =>
        current?.width === width && current.height === height ? current : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
