import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';

interface CardTextProps {
  cue: string;
  answer: string;
  numberOfLines?: number;
}

export function CardText({ cue, answer, numberOfLines }: CardTextProps): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <Typography variant="card" numberOfLines={numberOfLines}>
        {answer}
      </Typography>
      <Typography
        variant="cardSmall"
        color="secondaryText"
        numberOfLines={numberOfLines}
        style={tw`-mt-1`}
      >
        {cue}
      </Typography>
    </>
  );
}
