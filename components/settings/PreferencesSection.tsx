import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { MenuRow, Row } from '@/components/ui/Row';
import { RowSection } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { APPEARANCES, MAX_ROUND_SIZE, MIN_ROUND_SIZE } from '@/domain/settings/settings';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/locales/languageNames';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [sheet, setSheet] = useState<'language' | 'appearance' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <RowSection title={t('settings.preferences')}>
        <MenuRow
          icon="language"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[settings.uiLanguage]}
          onPress={() => setSheet('language')}
        />
        <MenuRow
          icon="contrast"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${settings.appearance}`)}
          onPress={() => setSheet('appearance')}
        />
        <Row icon="layers-outline" title={t('setup.roundSize')}>
          <Stepper
            label={t('setup.roundSize')}
            value={settings.roundSize}
            min={MIN_ROUND_SIZE}
            max={MAX_ROUND_SIZE}
            onChange={(roundSize) => updateSettings.run({ roundSize })}
          />
        </Row>
      </RowSection>
      {sheet === 'language' && (
        <OptionSheet
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={settings.uiLanguage}
          onChange={(uiLanguage) => updateSettings.run({ uiLanguage })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'appearance' && (
        <OptionSheet
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings.run({ appearance })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
