import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Button } from '@/components/ui/Button';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { ScrollScreen } from '@/components/ui/Screen';
import { Caption, Typography } from '@/components/ui/Typography';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';
import { useUpdateSettings } from '@/hooks/useSettings';
import { getDeviceLanguage } from '@/lib/deviceLanguage';
import { createI18n } from '@/lib/i18n';
import { LANGUAGE_OPTIONS } from '@/locales/languageNames';

export function LanguageScreen(): ReactElement {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const updateSettings = useUpdateSettings();
  const [uiLanguage, setUiLanguage] = useState(getDeviceLanguage);
  // The screen previews the selected language before it is stored.
  const { t } = useMemo(() => createI18n(uiLanguage), [uiLanguage]);
  useHideSplashScreen();

  const footer = (
    <>
      <Button
        label={t('onboarding.continue')}
        onPress={() => updateSettings.run({ uiLanguage, onboardingDone: true })}
      />
      <Caption isCentered>{t('onboarding.privacy')}</Caption>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <View style={[tw`grow gap-4`, isShort && tw`flex-row items-center`]}>
        <View style={tw`grow items-center justify-center gap-1`}>
          <Logo width={Math.min(320, height / 3)} />
          <Typography role="heading" variant="display">
            {t('appName')}
          </Typography>
          <Typography color="secondaryText" isCentered>
            {t('onboarding.tagline')}
          </Typography>
        </View>
        <View style={[tw`gap-3`, isShort && tw`w-1/2`]}>
          <Typography role="heading" variant="subheading">
            {t('onboarding.choose')}
          </Typography>
          <OptionGroup
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={uiLanguage}
            onChange={setUiLanguage}
          />
        </View>
      </View>
    </ScrollScreen>
  );
}
