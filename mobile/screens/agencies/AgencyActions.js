import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';
import AgencyStatusSheet from './AgencyStatusSheet';
import EditAgencySheet from './EditAgencySheet';
import AdjustmentSheet from './wallet/AdjustmentSheet';
import TopUpSheet from './wallet/TopUpSheet';

const STATUS_BUTTONS = {
  active: { variant: 'dangerOutline', icon: 'pause-circle-outline', label: 'Suspend' },
  suspended: { icon: 'play-circle-outline', label: 'Reactivate' },
};

/** The buttons that the user's role has on Agency detail. `openSheet` comes from useSheet. */
export default function AgencyActions({ agency, openSheet }) {
  const canPost = usePermission('postWalletTransactions');
  const canEdit = usePermission('editAgencies');

  function renderButton(Sheet, props) {
    return (
      <Button
        isCompact
        isOnlineOnly
        style={styles.button}
        onPress={() => openSheet(Sheet, { agency })}
        {...props}
      />
    );
  }

  return (
    <>
      {canPost && (
        <Row gap="md">
          {renderButton(TopUpSheet, { icon: 'plus', label: 'Top up' })}
          {renderButton(AdjustmentSheet, {
            variant: 'secondary',
            icon: 'plus-minus-variant',
            label: 'Adjust',
          })}
        </Row>
      )}
      {canEdit && (
        <Row gap="md">
          {renderButton(EditAgencySheet, {
            variant: 'secondary',
            icon: 'pencil-outline',
            label: 'Edit',
          })}
          {renderButton(AgencyStatusSheet, STATUS_BUTTONS[agency.status])}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.xs } });
