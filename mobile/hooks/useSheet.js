import { useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS can ignore a modal that is presented before the previous one has been dismissed. */
const REPLACEMENT_DELAY_MS = 100;

/**
 * Keeps at most one sheet open. Render `sheet`, and call `openSheet(Component, props)` to open one.
 * The component also receives `onClose`, and an `openSheet` that replaces it with another.
 */
export default function useSheet() {
  const [{ Component, props }, setState] = useState({});

  function openSheet(NextComponent, nextProps) {
    Keyboard.dismiss();
    setState({ Component: NextComponent, props: nextProps });
  }

  function closeSheet() {
    setState({});
  }

  function replaceSheet(NextComponent, nextProps) {
    closeSheet();
    setTimeout(() => openSheet(NextComponent, nextProps), REPLACEMENT_DELAY_MS);
  }

  const sheet = Component && <Component {...props} openSheet={replaceSheet} onClose={closeSheet} />;
  return { sheet, openSheet };
}
