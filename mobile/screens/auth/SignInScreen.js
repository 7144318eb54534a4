import { loginSchema } from '@wakala/domain/schemas/auth';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/states/OfflineBanner';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSheet from '../../hooks/useSheet';
import useSubmission from '../../hooks/useSubmission';
import { useSignInMutation } from '../../services/api/authApi';
import { selectSessionEndReason } from '../../store/sessionSlice';
import { startSession } from '../../store/sessionThunks';
import { describeFailure } from '../../utils/failures';
import AuthLayout from './AuthLayout';
import ResetAdviceSheet from './ResetAdviceSheet';
import SingleSignOn from './SingleSignOn';

export default function SignInScreen() {
  const dispatch = useDispatch();
  const sessionEndReason = useSelector(selectSessionEndReason);
  const [refusal, setRefusal] = useState(sessionEndReason && { code: sessionEndReason });
  const [signIn] = useSignInMutation();
  const form = useSchemaForm(loginSchema, { email: '', password: '' });
  const { sheet, openSheet } = useSheet();

  function openResetAdvice() {
    openSheet(ResetAdviceSheet, {
      title: 'Forgot your password?',
      message: 'Wakala sends no email. Ask your administrator for a reset link.',
    });
  }

  function sendCredentials(credentials) {
    setRefusal(null);
    return signIn(credentials).unwrap();
  }

  const { submit, isSubmitting } = useSubmission({
    form,
    sendRequest: sendCredentials,
    onSuccess: (login) => dispatch(startSession(login)),
    failureHandlers: {
      INVALID_CREDENTIALS: setRefusal,
      ACCESS_NOT_APPROVED: setRefusal,
      RATE_LIMITED: setRefusal,
    },
  });

  return (
    <AuthLayout title="Sign in">
      <OfflineBanner />
      {refusal && <Notice tone="danger" {...describeFailure(refusal)} />}
      <EmailField
        form={form}
        name="email"
        label="Work email"
        autoComplete="username"
        nextField="password"
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="text"
        label="Forgot password?"
        style={styles.forgotPassword}
        onPress={openResetAdvice}
      />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
      <SingleSignOn />
      <Text variant="caption" color="textMuted" align="center">
        {'For approved business accounts only.\nAsk your administrator for an invite.'}
      </Text>
      {sheet}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', margin: -spacing.sm },
});
