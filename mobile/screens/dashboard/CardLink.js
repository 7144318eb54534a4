import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { spacing } from '../../constants/theme';

/** A text Button for a CardTitle. Its touch target extends into the card's padding. */
export default function CardLink(props) {
  return <Button variant="text" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
