import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors, radius, sizes, spacing } from '../../constants/theme';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

function describeProgress({ bytesWritten, totalBytes }) {
  if (bytesWritten === 0) return 'Preparing the file';
  if (totalBytes > 0) return `${Math.floor((100 * bytesWritten) / totalBytes)}% downloaded`;
  if (bytesWritten < BYTES_PER_MB) return `${Math.ceil(bytesWritten / BYTES_PER_KB)} KB downloaded`;
  return `${(bytesWritten / BYTES_PER_MB).toFixed(1)} MB downloaded`;
}

/** `progress` comes from useFileExport. */
export default function ExportProgress({ progress, onCancel }) {
  const title = `Exporting ${progress.format.toUpperCase()}`;
  const detail = describeProgress(progress);
  return (
    <Row gap="md" style={styles.panel}>
      <ActivityIndicator color={colors.brand} aria-hidden />
      <Column shouldGrow accessible role="progressbar" aria-label={title} aria-valuetext={detail}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
});
