import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import Card from './Card';
import Divider from './Divider';

/** A card of ListRows, with a divider between each two. */
export default function ListCard({ children }) {
  return (
    <Card gap="none" style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
