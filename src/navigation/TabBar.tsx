import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import type { TabParams } from '../core/screenParams';
import { palette } from '../core/tokens';
import { useViewport } from '../shared/useViewport';
import { useWording } from '../shared/useWording';

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Map: MapIcon,
  Routes: Route,
  Sources: Images,
  Audio: Headphones,
  Saved: Star,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  const { landscape } = useViewport();
  const arrangement = landscape ? 'h-touch flex-row gap-2' : 'h-[60px] gap-1';

  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-candleLine bg-card"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + 4,
        paddingRight: insets.right + 4,
      }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const colour = selected ? palette.candle : palette.ash;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className={`max-w-40 flex-1 items-center justify-center border-t-2 ${selected ? 'border-candle' : 'border-transparent'} ${arrangement}`}
          >
            <Icon icon={ICONS[name]} size={22} colour={colour} />
            {/* As in the systems' own tab bars, five labels leave no room to grow. */}
            <Text
              allowFontScaling={false}
              className="font-label text-[10px] uppercase tracking-[0.4px]"
              style={{ color: colour }}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
