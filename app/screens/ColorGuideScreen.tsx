import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ColorHeading } from '@/components/colors/ColorHeading';
import { PRACTICE_STEPS } from '@/components/practice/StepIndicator';
import { StackHeader } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowSection } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS } from '@/domain/card/color';

export function ColorGuideScreen({ navigation }: StackScreenProps<'ColorGuide'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <ScrollScreen header={<StackHeader title={t('colorGuide.title')} onExit={navigation.goBack} />}>
      {CARD_COLORS.map((color) => (
        <View key={color} style={tw`gap-3 rounded-3xl p-4 bg-${color}Tint`}>
          <ColorHeading color={color} />
          <Typography>{t(`colorGuide.descriptions.${color}`)}</Typography>
        </View>
      ))}
      <RowSection title={t('colorGuide.roundTitle')}>
        {PRACTICE_STEPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`practice.steps.${name}`)}
            description={t(`colorGuide.steps.${name}`)}
          />
        ))}
      </RowSection>
    </ScrollScreen>
  );
}
