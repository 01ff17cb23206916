import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import licenses from '@/assets/licenses.json';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Surface } from '@/components/ui/Surface';
import { Caption, Typography } from '@/components/ui/Typography';
import { useContentPadding } from '@/components/ui/useWindowLayout';
import { VirtualizedList } from '@/components/ui/VirtualizedList';
import { useTheme } from '@/contexts/ThemeContext';

export function LicenseScreen({ navigation, route }: StackScreenProps<'License'>): ReactElement {
  const { group } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const padding = useContentPadding();
  return (
    <Screen
      header={
        <StackHeader title={t(`privacy.licenseGroups.${group}`)} onExit={navigation.goBack} />
      }
    >
      <VirtualizedList
        tabIndex={0}
        data={licenses[group]}
        keyExtractor={(license) => license.name}
        renderItem={({ item: license }) => (
          <Surface style={tw`mb-3 gap-2 p-4`}>
            <Typography role="heading" variant="subheading">
              {license.name}
            </Typography>
            <Caption>{license.text}</Caption>
          </Surface>
        )}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}
