import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons side by side. They stack when large text leaves no room. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <Button variant="secondary" {...secondary} style={tw`max-w-full grow`} />
      <Button {...primary} style={tw`max-w-full grow`} />
    </View>
  );
}
