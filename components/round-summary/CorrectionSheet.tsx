import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { ColorPicker } from '@/components/colors/ColorPicker';
import { VirtualizedSheet } from '@/components/ui/Sheet';
import { useTheme } from '@/contexts/ThemeContext';
import type { SessionItem } from '@/domain/round/session';
import { useCorrectRating } from '@/hooks/useRound';

function CorrectionRow({ item }: { item: SessionItem }): ReactElement {
  const { tw } = useTheme();
  const correctRating = useCorrectRating(item.id);
  return (
    <View style={tw`border-t border-border pb-3 pt-2`}>
      <View style={tw`pb-1`}>
        <CardText cue={item.cueSnapshot} answer={item.answerSnapshot} numberOfLines={1} />
      </View>
      <ColorPicker label={item.answerSnapshot} value={item.toColor} onChange={correctRating.run} />
    </View>
  );
}

interface CorrectionSheetProps {
  items: SessionItem[];
  onClose: () => void;
}

export function CorrectionSheet({ items, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VirtualizedSheet
      title={t('summary.changeColor')}
      subtitle={t('summary.changeColorHint')}
      items={items.filter((item) => item.toColor !== null)}
      renderItem={(item) => <CorrectionRow item={item} />}
      onClose={onClose}
    />
  );
}
