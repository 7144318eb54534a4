import { useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Keeps at most one sheet open. Render `sheet`, and call `openSheet(Component, props)` to open one
 * or to replace the open one. The component also receives `openSheet` and `onClose`.
 */
export default function useSheet() {
  const [{ Component, props }, setState] = useState({});

  function openSheet(NextComponent, nextProps) {
    Keyboard.dismiss();
    setState({ Component: NextComponent, props: nextProps });
  }

  const sheet = Component && (
    <Component {...props} openSheet={openSheet} onClose={() => setState({})} />
  );
  return { sheet, openSheet };
}
