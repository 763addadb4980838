import { Image } from 'react-native';
import mark from '../../assets/splash.png';

export function Mark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={mark}
      style={{ width: size, height: size }}
    />
  );
}
