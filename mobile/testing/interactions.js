import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import RNPickerSelect from 'react-native-picker-select';

/** Runs `action`, renders, and waits for the promise callbacks that it triggers. */
export function runAndFlush(action) {
  act(() => {
    action();
  });
  return new Promise((resolve) => setImmediate(resolve));
}

export function fireEventAndFlush(element, eventName, ...eventArguments) {
  return runAndFlush(() => fireEvent(element, eventName, ...eventArguments));
}

async function pressByRole(role, name) {
  await fireEventAndFlush(await screen.findByRole(role, { name, disabled: false }), 'press');
}

/** Waits for an enabled button, card or row with the label or text `name`, and presses it. */
export function pressButton(name) {
  return pressByRole('button', name);
}

/** Presses a chip, a segment or an OptionRow. */
export function pressOption(name) {
  return pressByRole('radio', name);
}

export async function openTab(title) {
  await fireEventAndFlush(await screen.findByLabelText(`${title} tab`), 'press');
}

export async function typeText(label, text) {
  await fireEventAndFlush(await screen.findByLabelText(label), 'changeText', text);
}

/** Chooses the option whose label starts with `optionLabel` in the SelectField `label`. */
export async function selectOption(label, optionLabel) {
  const { onValueChange, value } = await waitFor(() => {
    const { props } = screen
      .UNSAFE_getAllByType(RNPickerSelect)
      .findLast((picker) => picker.props.pickerProps.accessibilityLabel === label);
    return {
      onValueChange: props.onValueChange,
      value: props.items.find((item) => item.label.startsWith(optionLabel)).value,
    };
  });
  await runAndFlush(() => onValueChange(value));
}

/** Picks the "YYYY-MM-DD" `date` in the DateField `label`. */
export async function pickDate(label, date) {
  await pressButton(label);
  const dialog = screen
    .UNSAFE_getAllByType(DateTimePickerModal.type ?? DateTimePickerModal)
    .find(({ props }) => props.isVisible);
  await runAndFlush(() => dialog.props.onConfirm(parseISO(date)));
}

export async function signIn(email, password) {
  await typeText('Work email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}
