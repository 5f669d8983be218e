import type { Size } from '@terrace/layout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';

/** Takes the place of a miniature that has nothing to show. */
export function EmptyDiagramView({ width, height }: Size): ReactNode {
  return (
    <View style={[styles.container, { width, height }]}>
      <Icon name="sitemap-outline" color="outline" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
