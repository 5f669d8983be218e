import { serializeToText } from '@terrace/dmn';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { copyXmlCommand } from '../../commands/reviewCommands';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCommand } from '../../hooks/useCommand';
import { useDocumentStore } from '../../store/documentStore';
import { SPACING } from '../../theme';
import { SourceView } from './SourceView';

function countLines(source: string): number {
  return (source.match(/\r\n?|\n/g)?.length ?? 0) + (/[\r\n]/.test(source.slice(-1)) ? 0 : 1);
}

export function XmlScreen(): ReactNode {
  const { t } = useTranslation();
  const copyCommand = useCommand(copyXmlCommand);
  // The first render has no document, so that the screen appears before a large file is serialized.
  const document = useDeferredValue(
    useDocumentStore((state) => state.document),
    null,
  );
  const source = useMemo(() => (document ? serializeToText(document) : ''), [document]);
  const lineCount = useMemo(() => countLines(source), [source]);
  const subtitle = document ? t('review.xml.subtitle', { version: document.version, count: lineCount }) : undefined;
  return (
    <Screen>
      <ScreenHeader title={t('review.xml.title')} subtitle={subtitle}>
        <Button
          variant="secondary"
          icon={copyXmlCommand.icon}
          label={copyCommand.shortLabel}
          onPress={copyCommand.onPress}
          style={styles.copyButton}
        />
      </ScreenHeader>
      {document ? (
        <SourceView source={source} lineCount={lineCount} />
      ) : (
        <LoadingState message={t('review.xml.loading')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ copyButton: { marginRight: SPACING.sm } });
