import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { StackHeader } from '@/components/ui/Header';
import { MenuRow, Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowSection } from '@/components/ui/Section';

/** License names are legal titles and are not translated. */
const LICENSE_GROUPS = [
  { group: 'fonts', icon: 'text-outline', licenseName: 'SIL Open Font License' },
  { group: 'strokes', icon: 'brush-outline', licenseName: 'Arphic Public License' },
  { group: 'libraries', icon: 'code-slash', licenseName: 'MIT License' },
] as const;

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('privacy.title')} onExit={navigation.goBack} />}>
      <RowSection title={t('privacy.privacy')}>
        <Row
          icon="lock-closed"
          tint="green"
          title={t('privacy.localTitle')}
          description={t('privacy.localMessage')}
        />
        <Row
          icon="eye-off"
          tint="green"
          title={t('privacy.collectionTitle')}
          description={t('privacy.collectionMessage')}
        />
      </RowSection>
      <RowSection title={t('privacy.licenses')}>
        {LICENSE_GROUPS.map(({ group, icon, licenseName }) => (
          <MenuRow
            key={group}
            icon={icon}
            title={t(`privacy.licenseGroups.${group}`)}
            description={licenseName}
            onPress={() => navigation.navigate('License', { group })}
          />
        ))}
      </RowSection>
    </ScrollScreen>
  );
}
