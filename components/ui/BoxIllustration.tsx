import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { CardColor } from '@/domain/card/color';

import { Icon, type IconName } from './Icon';

interface BoxIllustrationProps {
  color: CardColor;
  icon: IconName;
}

/** A card box with `icon` on its front, one card, and the outline of a missing card. */
export function BoxIllustration({ color, icon }: BoxIllustrationProps): ReactElement {
  const { tw, colors } = useTheme();
  const solidColor = colors[`${color}Solid`];
  return (
    <View aria-hidden>
      <Svg width={168} height={140}>
        <Circle cx={84} cy={70} r={68} fill={colors[`${color}Tint`]} />
        <Ellipse cx={84} cy={128} rx={56} ry={6} fill={colors.shadow} opacity={0.08} />
        <Rect x={39} y={50} width={90} height={40} rx={11} fill={solidColor} />
        <Rect x={39} y={50} width={90} height={40} rx={11} fill={colors.shadow} opacity={0.28} />
        <Rect
          x={66}
          y={16}
          width={56}
          height={62}
          rx={8}
          transform="rotate(10 94 47)"
          fill="none"
          stroke={colors[`${color}Label`]}
          strokeWidth={1.5}
          strokeDasharray="5 5"
          opacity={0.6}
        />
        <G transform="rotate(-7 78 60)">
          <Rect
            x={48}
            y={30}
            width={60}
            height={60}
            rx={8}
            fill={colors.paper}
            stroke={colors.border}
          />
          <Rect x={58} y={42} width={28} height={4} rx={2} fill={solidColor} opacity={0.4} />
        </G>
        <Rect x={34} y={62} width={100} height={66} rx={15} fill={solidColor} />
      </Svg>
      <View style={tw`absolute inset-x-0 top-20 items-center`}>
        <Icon name={icon} size={30} color={`${color}OnSolid`} />
      </View>
    </View>
  );
}
