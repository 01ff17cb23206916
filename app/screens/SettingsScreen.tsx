import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routes';
import appConfig from '@/app.json';
import { DataSection } from '@/components/settings/DataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { TabHeader } from '@/components/ui/Header';
import { MenuRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowSection } from '@/components/ui/Section';
import { Caption } from '@/components/ui/Typography';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TabHeader title={t('tabs.Settings')} />}>
      <PreferencesSection />
      <DataSection
        onImport={(file, initialMode) => navigation.navigate('BackupImport', { file, initialMode })}
      />
      <RowSection title={t('settings.about')}>
        <MenuRow
          icon="help-circle-outline"
          title={t('colorGuide.title')}
          onPress={() => navigation.navigate('ColorGuide')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowSection>
      <Caption isCentered>{`${t('appName')} ${appConfig.expo.version}`}</Caption>
    </ScrollScreen>
  );
}
