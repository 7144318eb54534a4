import { useFormState } from 'react-hook-form';
import Button from '../Button';
import BottomSheet from '../sheets/BottomSheet';
import OfflineBanner from '../states/OfflineBanner';

/** A sheet that edits one form. `submission` comes from useSubmission. */
export default function FormSheet({
  title,
  form,
  submission,
  submitLabel,
  isSubmitDisabled,
  onClose,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  const footer = (
    <Button
      label={submitLabel}
      isOnlineOnly
      isDisabled={isSubmitDisabled}
      isLoading={submission.isSubmitting}
      onPress={submission.submit}
    />
  );
  return (
    <BottomSheet
      title={title}
      footer={footer}
      isDirty={isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
    >
      <OfflineBanner />
      {children}
    </BottomSheet>
  );
}
