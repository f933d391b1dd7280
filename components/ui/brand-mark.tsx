import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useColors } from './theme';

export function BrandMark(): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../assets/mark.png')}
      tintColor={useColors().brand}
      style={styles.mark}
    />
  );
}

const styles = StyleSheet.create({ mark: { width: 88, height: 88, marginLeft: -14 } });
