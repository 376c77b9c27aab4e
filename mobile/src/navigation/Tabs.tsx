import { space } from '@giftshop/contract/tokens/scale';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TreePine from 'lucide-react-native/icons/tree-pine';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/primitives/CountBadge';
import { Icon } from '../components/primitives/Icon';
import { Tappable } from '../components/primitives/Tappable';
import { Text } from '../components/primitives/Text';
import { useCartCount } from '../hooks/cart';
import { columnWidth, hairline, makeStyles } from '../theme/theme';
import { coverable } from './coverable';
import type { TabParams } from './routes';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator<TabParams>();
const icons = { Home: House, Christmas: TreePine, Wishlist: Heart, Cart: ShoppingBag, Profile: UserRound };
const names = Object.keys(icons) as (keyof TabParams)[];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts: Partial<Record<keyof TabParams, number>> = { Cart: useCartCount() };
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const color = active ? 'ink' : 'muted';
          const title = t(`common.tabs.${name}`);
          const count = counts[name];
          const open = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!active) navigation.navigate(name);
          };
          return (
            <Tappable
              key={name}
              role="tab"
              label={count ? `${title}, ${count}` : title}
              selected={active}
              onPress={open}
              style={styles.tab}
            >
              <View>
                <Icon icon={icons[name]} color={color} active={active} />
                <CountBadge count={count} />
              </View>
              <Text
                weight={active ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      screenLayout={coverable}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {names.map((name) => {
        const screen = tabScreens[name];
        return (
          screen && (
            <Tab.Screen
              key={name}
              name={name}
              component={screen}
              options={{ title: t(`common.tabs.${name}`) }}
            />
          )
        );
      })}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: columnWidth.narrow },
  tab: {
    flexGrow: 1,
    flexBasis: 48,
    minWidth: 48,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    paddingBottom: 6,
  },
  label: { fontSize: 10, lineHeight: 16 },
}));
