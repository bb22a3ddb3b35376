import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { MARK_SVG } from './markSvg';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={MARK_SVG} width={size} height={size} />
    </View>
  );
}
