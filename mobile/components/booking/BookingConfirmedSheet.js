import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants/theme';
import AmountRow from '../AmountRow';
import Button from '../Button';
import Column from '../Column';
import Divider from '../Divider';
import Icon from '../Icon';
import BottomSheet from '../sheets/BottomSheet';
import Text from '../Text';
import TotalRow from '../TotalRow';
import Touchable from '../Touchable';

export default function BookingConfirmedSheet({ booking, onClose }) {
  const [isCopied, setIsCopied] = useState(false);
  const [debit] = booking.walletTransactions;

  async function copyReference() {
    await Clipboard.setStringAsync(booking.reference);
    setIsCopied(true);
  }

  return (
    <BottomSheet footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <Column gap="sm" align="center">
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Icon name="check-bold" size={36} color="onBrand" />
          </View>
        </View>
        <Text variant="title" align="center" role="heading">
          Booking confirmed
        </Text>
        <Touchable
          aria-label={`Copy reference ${booking.reference}`}
          onPress={copyReference}
          style={styles.reference}
        >
          <Text variant="subtitle" weight="medium">
            {booking.reference}
          </Text>
          {isCopied ? (
            <Text variant="label" color="brand">
              Copied
            </Text>
          ) : (
            <Icon name="content-copy" color="brand" />
          )}
        </Touchable>
      </Column>
      <AmountRow
        label="Debited from the wallet"
        detail={booking.agencyName}
        amount={debit.amount}
      />
      <Divider />
      <TotalRow label="New balance" amount={debit.balanceAfter} variant="heading" />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.brandTint },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
  },
});
