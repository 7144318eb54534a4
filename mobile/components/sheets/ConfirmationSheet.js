import Button from '../Button';
import Row from '../Row';
import Text from '../Text';
import BottomSheet from './BottomSheet';

/** Asks before a write. `submission` comes from useSubmission. */
export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  submission,
  onClose,
  children,
}) {
  const footer = (
    <Row gap="md">
      <Button
        variant="secondary"
        label="Go back"
        isDisabled={submission.isSubmitting}
        onPress={onClose}
      />
      <Button
        variant={variant}
        label={confirmLabel}
        shouldGrow
        isOnlineOnly
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Row>
  );
  return (
    <BottomSheet title={title} footer={footer} isBusy={submission.isSubmitting} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      {children}
    </BottomSheet>
  );
}
