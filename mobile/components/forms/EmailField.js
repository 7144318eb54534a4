import TextField from './TextField';

export default function EmailField(props) {
  return (
    <TextField
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
