import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Delayed } from './Delayed';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
}

function ignoreClose(): void {
  // The work is one transaction and cannot be cancelled.
}

export function ProgressDialog({ title, progress }: ProgressDialogProps): ReactElement {
  const { tw, colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <Delayed>
      <Dialog title={title} onClose={ignoreClose}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={tw`mt-2 h-2 rounded-full bg-border`}
        >
          <View style={[tw`h-2 rounded-full bg-primary`, { width: `${percent}%` }]} />
        </View>
      </Dialog>
    </Delayed>
  );
}
