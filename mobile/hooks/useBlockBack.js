import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Ignores the back button, the back swipe and Android's back while `isBlocked`. */
export default function useBlockBack(isBlocked) {
  const navigation = useNavigation();
  usePreventRemove(isBlocked, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
  });
}
