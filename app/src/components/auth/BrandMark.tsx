import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, Path } from 'react-native-svg';
import brand from '@/theme/brand.json';

/** The app icon: a crested lark in front of the sun. */
export function BrandMark({ size = 80 }: { size?: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={brand.gradient as [string, string]}
      style={{ borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...brand.sun} fill={brand.sunColor} />
        <Path d={brand.larkPath} fill={brand.larkColor} fillRule="evenodd" />
        <Path d={brand.wingPath} fill={brand.wingColor} />
      </Svg>
    </LinearGradient>
  );
}
