import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import BottomSheet from '../sheets/BottomSheet';
import DiscardPrompt, { DISCARD_TITLE } from '../sheets/DiscardPrompt';

/** Asks before its screen is left while `isDirty`: by the back button, a swipe or Android's back. */
export default function DiscardGuard({ isDirty, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function keepEditing() {
    setBlockedAction(null);
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
    onDiscard?.();
  }

  if (!blockedAction) return null;
  return (
    <BottomSheet title={DISCARD_TITLE} onClose={keepEditing}>
      <DiscardPrompt onKeep={keepEditing} onDiscard={discardChanges} />
    </BottomSheet>
  );
}
