import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CONTENT_MAX_WIDTH_PT, SPACING } from '../../theme';

interface SettingsPageProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly children: ReactNode;
}

/** A header above one scrolling, centered column. */
export function SettingsPage({ title, subtitle, children }: SettingsPageProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom + SPACING.xl }}>
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH_PT, alignSelf: 'center', paddingHorizontal: SPACING.lg },
});
