import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import useIsOnline from '../../hooks/useIsOnline';
import usePermission from '../../hooks/usePermission';

/** Shows `children`, followed by an edit button for users who may edit the catalog. */
export default function EditableRow({ name, onEdit, children }) {
  const isOnline = useIsOnline();
  const canEdit = usePermission('editCatalog');
  return (
    <Row gap="none">
      <Column shouldGrow>{children}</Column>
      {canEdit && (
        <IconButton
          icon="pencil-outline"
          label={`Edit ${name}`}
          isDisabled={!isOnline}
          onPress={onEdit}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
