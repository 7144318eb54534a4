import { createStackNavigator } from '@react-navigation/stack';
import ChangeStayScreen from './ChangeStayScreen';
import ReviewChangeScreen from './ReviewChangeScreen';
import useChangeDraft from './useChangeDraft';

const Stack = createStackNavigator();

/** The two steps of Change booking. They are a nested stack, so the draft lasts as long as both. */
export default function ChangeNavigator({ initialBooking }) {
  const draft = useChangeDraft(initialBooking);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      <Stack.Screen name="ChangeStay">{() => <ChangeStayScreen draft={draft} />}</Stack.Screen>
      <Stack.Screen name="ReviewChange">{() => <ReviewChangeScreen draft={draft} />}</Stack.Screen>
    </Stack.Navigator>
  );
}
