import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { hasPermission } from '@wakala/domain/permissions';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { colors, spacing, typography } from '../constants/theme';
import useCurrentUser from '../hooks/useCurrentUser';
import { TABS } from './tabs';

const TAB_BAR_HEIGHT = 56;
const Tab = createBottomTabNavigator();

/** Android does not blur here, so the overlay is nearly opaque. */
function renderBackground() {
  return (
    <BlurView tint="light" intensity={80} style={StyleSheet.absoluteFill}>
      <View style={styles.overlay} />
    </BlurView>
  );
}

function createTabOptions({ title, icon }) {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'brand' : 'textMuted'}
      />
    ),
  };
}

export default function TabNavigator() {
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.brand,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarBackground: renderBackground,
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.filter((tab) => hasPermission(user, tab.permission)).map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={createTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', borderTopColor: colors.divider, elevation: 0 },
  overlay: { flex: 1, backgroundColor: colors.surfaceTranslucent },
  label: { ...typography.caption, fontSize: 11, marginHorizontal: -spacing.xs },
});
