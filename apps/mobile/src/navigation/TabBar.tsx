import type { BottomTabBarProps } from 'expo-router/js-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useIsDarkTheme } from '../ui/theme/use-colors';
import { useFloatingShadow } from '../ui/theme/use-floating-shadow';
import { Touchable } from '../ui/Touchable';
import { TAB_BAR_HEIGHT, useBottomInset } from '../ui/use-bottom-inset';
import { HIDDEN_TAB_BAR_STYLE } from './use-tab-bar-visibility';

const TABS = [
  { routeName: 'index', icon: MapIcon, labelKey: 'common.tabs.map' },
  { routeName: 'history', icon: ReceiptText, labelKey: 'common.tabs.history' },
  { routeName: 'profile', icon: UserRound, labelKey: 'common.tabs.profile' },
] as const;

const LIGHT_COLORS = { bar: '$background', selectedTab: '$primaryContainer' } as const;
/** The dark theme has no shadows, so a lighter fill separates the bar from the content. */
const DARK_COLORS = { bar: '$surface', selectedTab: '$inverseSurface' } as const;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useI18n();
  const bottomInset = useBottomInset();
  const floatingShadow = useFloatingShadow();
  const colors = useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
  const currentRoute = state.routes[state.index];
  if (!currentRoute || descriptors[currentRoute.key]?.options.tabBarStyle === HIDDEN_TAB_BAR_STYLE)
    return null;

  return (
    <Row
      role="tablist"
      position="absolute"
      left="$md"
      right="$md"
      bottom={bottomInset}
      height={TAB_BAR_HEIGHT}
      padding="$xs"
      borderRadius="$full"
      backgroundColor={colors.bar}
      boxShadow={floatingShadow}
    >
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = routeName === currentRoute.name;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={t(labelKey)}
            isSelected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            flex={1}
            alignSelf="stretch"
            alignItems="center"
            justifyContent="center"
            gap={1}
            borderRadius="$full"
            backgroundColor={isSelected ? colors.selectedTab : 'transparent'}
          >
            <Icon icon={icon} color={color} size={22} />
            <Text variant="label" fontFamily="$bold" color={`$${color}`} maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
