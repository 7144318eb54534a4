import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import DiscardPrompt, { DISCARD_TITLE } from './DiscardPrompt';
import SheetFrame from './SheetFrame';

/**
 * A sheet that is open while it is mounted. `children` scroll above the pinned `footer`; with
 * `isFullHeight` they fill the sheet and scroll themselves. `isBusy` blocks dismissal, and
 * `isDirty` asks before it.
 */
export default function BottomSheet({
  title,
  footer,
  isFullHeight,
  isBusy,
  isDirty,
  onClose,
  children,
}) {
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function requestClose() {
    if (isBusy) return;
    Keyboard.dismiss();
    if (isDirty) setIsAskingToDiscard(!isAskingToDiscard);
    else onClose();
  }

  return (
    <SheetFrame
      title={isAskingToDiscard ? DISCARD_TITLE : title}
      isFullHeight={isFullHeight}
      onDismiss={requestClose}
    >
      {isAskingToDiscard && (
        <View style={styles.content}>
          <DiscardPrompt onKeep={() => setIsAskingToDiscard(false)} onDiscard={onClose} />
        </View>
      )}
      <View style={[styles.body, isAskingToDiscard && styles.hidden]}>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  hidden: { display: 'none' },
});
