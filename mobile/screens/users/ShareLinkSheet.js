import * as Clipboard from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import IconCircle from '../../components/IconCircle';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/Text';
import { colors, radius, spacing } from '../../constants/theme';
import useAdapters from '../../hooks/useAdapters';
import useToast from '../../hooks/useToast';

/** Offers a new single-use link for sharing. `introduction` opens the message that is shared. */
export default function ShareLinkSheet({ title, recipient, introduction, lifetime, url, onClose }) {
  const { shareText } = useAdapters();
  const toast = useToast();

  async function copyLink() {
    await Clipboard.setStringAsync(url);
    toast.showSuccess('Link copied');
  }

  function shareLink() {
    shareText(`${introduction} Open this link on your phone within ${lifetime}:\n${url}`).catch(
      toast.showFailure,
    );
  }

  const footer = (
    <Row gap="md">
      <Button variant="secondary" icon="content-copy" label="Copy" onPress={copyLink} />
      <Button icon="share-variant-outline" label="Share link" shouldGrow onPress={shareLink} />
    </Row>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <Text color="textMuted">
        Wakala sends no email. Share this link with <Text variant="label">{recipient}</Text> now, as
        it is shown only once.
      </Text>
      <Row gap="md" style={styles.link}>
        <IconCircle icon="link-variant" />
        <Column shouldGrow>
          <Text numberOfLines={1}>{url}</Text>
        </Column>
      </Row>
      <Notice
        icon="clock-outline"
        title={`It works once, for ${lifetime}`}
        message="Send it privately: whoever opens it can sign in to this account."
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  link: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
});
