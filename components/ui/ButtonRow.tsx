import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
  isStacked?: boolean;
}

/** Two buttons side by side. They stack when large text leaves no room. */
export function ButtonRow({ secondary, primary, isStacked }: ButtonRowProps): ReactElement {
  const { tw } = useTheme();
  const buttonStyle = isStacked ? tw`w-full` : tw`max-w-full grow`;
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <Button variant="secondary" {...secondary} style={buttonStyle} />
      <Button {...primary} style={buttonStyle} />
    </View>
  );
}
