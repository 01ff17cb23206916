import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logoImage from '@/assets/images/logo.png';

const ASPECT_RATIO = 1.6;

export function Logo({ width }: { width: number }): ReactElement {
  return <Image aria-hidden source={logoImage} style={{ width, height: width / ASPECT_RATIO }} />;
}
