import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import useSubmission from '../../hooks/useSubmission';
import { useExchangeSsoCodeMutation, useGetAuthOptionsQuery } from '../../services/api/authApi';
import { requestSsoCode } from '../../services/singleSignOn';
import { startSession } from '../../store/sessionThunks';
import { describeFailure } from '../../utils/failures';

const DENIED_NOTICE = {
  title: 'Single sign-on was cancelled',
  message: 'If you did not cancel it, ask your administrator for access.',
};
const FAILED_NOTICE = {
  tone: 'danger',
  title: 'Single sign-on did not work',
  message: 'Try again. If it keeps failing, tell your administrator.',
};

/** Renders nothing unless the server offers single sign-on. With `invite`, it accepts that invite. */
export default function SingleSignOn({ invite }) {
  const dispatch = useDispatch();
  const adapters = useAdapters();
  const { data: authOptions } = useGetAuthOptionsQuery();
  const [exchangeSsoCode] = useExchangeSsoCodeMutation();
  const [notice, setNotice] = useState(null);

  async function signInWithProvider() {
    setNotice(null);
    const grant = await dispatch(requestSsoCode(adapters));
    if (!grant) return;
    const login = await exchangeSsoCode({ ...grant, inviteToken: invite?.token }).unwrap();
    await dispatch(startSession(login));
  }

  function showRefusal(failure) {
    const { title, message } = describeFailure(failure);
    setNotice({
      tone: 'danger',
      title,
      message: invite ? `Use the account for ${invite.email}, or choose a password.` : message,
    });
  }

  const { submit, isSubmitting } = useSubmission({
    sendRequest: signInWithProvider,
    failureHandlers: {
      ACCESS_NOT_APPROVED: showRefusal,
      INVALID_TOKEN: () => setNotice(FAILED_NOTICE),
      SSO_FAILED: () => setNotice(FAILED_NOTICE),
      SSO_DENIED: () => setNotice(DENIED_NOTICE),
    },
  });

  if (!authOptions?.isSsoEnabled) return null;
  return (
    <>
      <Row gap="md">
        <Column shouldGrow>
          <Divider />
        </Column>
        <Text variant="caption" color="textMuted">
          or
        </Text>
        <Column shouldGrow>
          <Divider />
        </Column>
      </Row>
      {notice && <Notice {...notice} />}
      <Button
        variant="secondary"
        icon="shield-key-outline"
        label="Use single sign-on"
        isOnlineOnly
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
