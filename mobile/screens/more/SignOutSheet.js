import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/Text';
import { selectUnansweredDraftId } from '../../store/bookingDraftsSlice';
import { signOut } from '../../store/sessionThunks';

/** Unlike a ConfirmationSheet, this works offline. */
export default function SignOutSheet({ onClose }) {
  const dispatch = useDispatch();
  const hasUnansweredDraft = Boolean(useSelector(selectUnansweredDraftId));
  const footer = (
    <Row gap="md">
      <Button variant="secondary" label="Go back" onPress={onClose} />
      <Button
        variant="danger"
        label="Sign out now"
        shouldGrow
        onPress={() => dispatch(signOut())}
      />
    </Row>
  );
  return (
    <BottomSheet title="Sign out?" footer={footer} onClose={onClose}>
      <Text color="textMuted">
        This phone’s offline copy is erased, along with any booking that you have started but not
        saved.
      </Text>
      {hasUnansweredDraft && (
        <Notice
          tone="warning"
          title="A booking may have gone through"
          message="It was sent, but no answer came back. Check Bookings before you make it again."
        />
      )}
    </BottomSheet>
  );
}
