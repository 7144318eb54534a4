import FooterStrip from './FooterStrip';

/** Replaces WalletStrip after a request got no response, since the balance may already include it. */
export default function UnknownOutcomeStrip() {
  return (
    <FooterStrip
      tone="warning"
      icon="help-circle-outline"
      title="This may already have gone through"
      message="Try again. You will not be charged twice."
    />
  );
}
