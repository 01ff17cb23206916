import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Delayed } from './Delayed';
import { ErrorState } from './ErrorState';
import { type ScreenProps, ScrollScreen } from './Screen';
import { Typography } from './Typography';

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-3 py-10`}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Typography color="secondaryText">{label}</Typography>
    </View>
  );
}

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading or read-error state of a query that has no data to show. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) {
    return (
      <Delayed>
        <LoadingIndicator label={t('common.loading')} />
      </Delayed>
    );
  }
  return (
    <ErrorState
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
      onRetry={() => void query.refetch()}
    />
  );
}

type FallbackScreenProps = QueryFallbackProps & Omit<ScreenProps, 'children'>;

export function FallbackScreen({ query, ...screenProps }: FallbackScreenProps): ReactElement {
  return (
    <ScrollScreen {...screenProps}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
