import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import watermarkImage from '@/assets/images/watermark.png';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

interface PracticeHeroProps {
  dueCount: number;
  onStart: () => void;
}

export function PracticeHero({ dueCount, onStart }: PracticeHeroProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const isAllGreen = dueCount === 0;

  return (
    <View style={[tw`rounded-3xl`, SHADOWS.large]}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={tw`overflow-hidden rounded-3xl p-5`}
      >
        <Image
          aria-hidden
          source={watermarkImage}
          style={tw`absolute -right-6 -top-4 size-40 opacity-15`}
        />
        <View style={tw`self-start rounded-full bg-shadow/25 px-2.5 py-1`}>
          <Typography variant="label" color="onHero" style={tw`tracking-[0.4px]`}>
            {isAllGreen ? t('home.allGreenBadge') : t('home.nextRound')}
          </Typography>
        </View>
        <Typography
          role="heading"
          variant="heading"
          color="onHero"
          style={tw`mt-3 text-[22px] leading-[30px]`}
        >
          {isAllGreen ? t('home.allGreenTitle') : t('home.dueCards', { count: dueCount })}
        </Typography>
        <Typography color="onHero" style={tw`mb-4 mt-1`}>
          {isAllGreen ? t('home.allGreenMessage') : t('home.getReady')}
        </Typography>
        <Button
          variant={isAllGreen ? 'translucent' : 'accent'}
          icon="play"
          label={t('home.start')}
          disabled={isAllGreen}
          onPress={onStart}
        />
      </LinearGradient>
    </View>
  );
}
