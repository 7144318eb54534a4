import { useDispatch } from 'react-redux';
import useSubmission from '../../hooks/useSubmission';
import { startSession } from '../../store/sessionThunks';

/** Submits `form` with a link's `token`, and signs in with the response. */
export default function useLinkSubmission({ form, token, sendMutation, onInvalidLink }) {
  const dispatch = useDispatch();
  return useSubmission({
    form,
    sendRequest: (values) => sendMutation({ ...values, token }).unwrap(),
    onSuccess: (login) => dispatch(startSession(login)),
    failureHandlers: { INVALID_LINK_TOKEN: onInvalidLink },
  });
}
