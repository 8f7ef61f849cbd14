import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { palette } from '../../../core/tokens';
import { CORNERS, CROWD, FRONTS, OPENINGS, VIEWFINDER } from './streetDrawing';

/** What the app does, as a picture: today's street in outline, and 1989 inside the viewfinder. */
export const CandleStreet = memo(function CandleStreet(): ReactNode {
  return (
    <View aria-hidden className="grow">
      <Svg viewBox="0 24 400 356" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={palette.candle} stopOpacity={0.8} />
            <Stop offset={1} stopColor={palette.candle} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id="viewfinder">
            <Rect {...VIEWFINDER} rx={10} />
          </ClipPath>
        </Defs>
        <Path d={FRONTS + OPENINGS} fill="none" stroke={palette.edge} strokeWidth={0.8} />
        <G clipPath="url(#viewfinder)">
          <Rect {...VIEWFINDER} fill={palette.candleWash} />
          <Circle cx={200} cy={230} r={220} fill="url(#glow)" />
          <Path d={FRONTS} fill={palette.candleWash} stroke={palette.candleLine} />
          <Path d={OPENINGS} fill={palette.candle} opacity={0.55} />
          <Ellipse cx={200} cy={272} rx={190} ry={36} fill="url(#glow)" />
          {CROWD.map(({ head, figures, flames }) => (
            <G key={head}>
              <Path d={figures} fill={palette.card} stroke={palette.candleLine} strokeWidth={0.7} />
              {flames.map(({ x, y }) => (
                <G key={x}>
                  <Circle cx={x} cy={y} r={head * 1.5} fill="url(#glow)" />
                  <Ellipse cx={x} cy={y} rx={head * 0.18} ry={head * 0.36} fill={palette.chalk} />
                </G>
              ))}
            </G>
          ))}
        </G>
        <Path
          d={CORNERS}
          fill="none"
          stroke={palette.candle}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
