import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';

const STATUS_BUTTONS = {
  active: { variant: 'dangerOutline', icon: 'pause-circle-outline', label: 'Suspend' },
  suspended: { icon: 'play-circle-outline', label: 'Reactivate' },
};

/** The buttons that the user's role has on Agency detail. Each calls `onOpenSheet(sheetName)`. */
export default function AgencyActions({ agency, onOpenSheet }) {
  const canPost = usePermission('postWalletTransactions');
  const canEdit = usePermission('editAgencies');

  function renderButton(sheetName, props) {
    return (
      <Button
        isCompact
        isOnlineOnly
        style={styles.button}
        onPress={() => onOpenSheet(sheetName)}
        {...props}
      />
    );
  }

  return (
    <>
      {canPost && (
        <Row gap="md">
          {renderButton('topUp', { icon: 'plus', label: 'Top up' })}
          {renderButton('adjustment', {
            variant: 'secondary',
            icon: 'plus-minus-variant',
            label: 'Adjust',
          })}
        </Row>
      )}
      {canEdit && (
        <Row gap="md">
          {renderButton('edit', { variant: 'secondary', icon: 'pencil-outline', label: 'Edit' })}
          {renderButton('status', STATUS_BUTTONS[agency.status])}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.xs } });
