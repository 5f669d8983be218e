import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';

/** Puts a field's label above content that is not a text input. */
export function FieldGroup({ label, children }: PropsWithChildren<{ readonly label: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
