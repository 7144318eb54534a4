import { useFormState } from 'react-hook-form';
import useBlockBack from '../../hooks/useBlockBack';
import Button from '../Button';
import Footer from '../Footer';
import Header from '../Header';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import OfflineBanner from '../states/OfflineBanner';
import DiscardGuard from './DiscardGuard';

/**
 * A screen that edits one form. `submission` comes from useSubmission. Going back is blocked while
 * it runs, so its `onSuccess` leaves with `replace` or `popTo`.
 */
export default function FormScreen({ title, subtitle, form, submission, submitLabel, children }) {
  const { isDirty } = useFormState({ control: form.control });
  useBlockBack(submission.isSubmitting);
  return (
    <Screen>
      <Header title={title} subtitle={subtitle} />
      <ScrollContent>
        <OfflineBanner />
        {children}
      </ScrollContent>
      <Footer>
        <Button
          label={submitLabel}
          isOnlineOnly
          isLoading={submission.isSubmitting}
          onPress={submission.submit}
        />
      </Footer>
      <DiscardGuard isDirty={isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
