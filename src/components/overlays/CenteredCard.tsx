import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { FloatingCard } from './FloatingCard';

interface CenteredCardProps {
  readonly maxWidth: number;
  readonly height?: number;
  readonly children: ReactNode;
}

/** A card in the middle of the space that the keyboard and the safe areas leave. */
export function CenteredCard({ maxWidth, height, children }: CenteredCardProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={[styles.area, { marginTop: top, marginBottom: bottom }]}>
        <FloatingCard style={[styles.card, { maxWidth, height }]}>{children}</FloatingCard>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl, pointerEvents: 'box-none' },
  card: { width: '100%', flexShrink: 1 },
});
