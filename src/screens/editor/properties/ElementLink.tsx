import { findElement, type NodeKey } from '@terrace/dmn';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ElementGlyph } from '../../../components/scene/ElementGlyph';
import { SPACING } from '../../../theme';
import { revealElement } from '../canvas/revealElement';
import { describeElement, getElementLabel } from '../elementLabels';
import { ListRow } from '../panels/ListRow';
import { useEditorState } from '../useEditorState';

/** A related element. A press selects it. */
export function ElementLink({ elementKey }: { readonly elementKey: NodeKey }): ReactNode {
  const element = useEditorState(({ document }) => (document ? findElement(document, elementKey) : undefined));
  if (element === undefined) {
    return null;
  }
  return (
    <ListRow
      label={describeElement(element)}
      title={getElementLabel(element)}
      glyph={<ElementGlyph kind={element.kind} />}
      onPress={() => revealElement(elementKey)}
      style={styles.link}
    >
      <Icon name="chevron-right" color="textSecondary" size={20} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ link: { marginHorizontal: -SPACING.sm } });
